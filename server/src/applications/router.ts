import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { assertJobExists } from '../jobs/repository.ts';
import { clampClientTime } from '../saved-items/client-time.ts';
import { writeWithinRowLimit } from '../saved-items/row-limit.ts';
import { deleteApplication, findApplication, listApplications, upsertApplication } from './repository.ts';

export function createApplicationsRouter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Router {
  const router = Router();

  router.get('/applications', async (_request, response: ApiResponse<'listApplications'>) => {
    response.json({ items: await listApplications(database, response.locals.userId, clock.getNow()) });
  });

  router.put(
    '/applications/:jobId',
    async (request: ApiRequest<'saveApplication'>, response: ApiResponse<'saveApplication'>) => {
      const { userId } = response.locals;
      const { jobId } = request.params;
      const change = { ...request.body, changedAt: clampClientTime(clock, request.body.changedAt) };
      const application = await runInTransaction(database, async (transaction) => {
        await assertJobExists(transaction, jobId);
        await writeWithinRowLimit(transaction, userId, 'applications', () =>
          upsertApplication(transaction, userId, jobId, change),
        );
        return findApplication(transaction, userId, jobId, clock.getNow());
      });
      response.json(application);
    },
  );

  router.delete(
    '/applications/:jobId',
    async (request: ApiRequest<'deleteApplication'>, response: ApiResponse<'deleteApplication'>) => {
      await deleteApplication(database, response.locals.userId, request.params.jobId);
      response.sendStatus(204);
    },
  );

  return router;
}
