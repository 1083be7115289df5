import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { assertJobExists } from '../jobs/repository.ts';
import { upsertJobReport } from './repository.ts';

export function createJobReportsRouter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Router {
  const router = Router();

  router.put(
    '/jobs/:id/report',
    async (request: ApiRequest<'reportJob'>, response: ApiResponse<'reportJob'>) => {
      const report = {
        userId: response.locals.userId,
        jobId: request.params.id,
        reason: request.body.reason,
      };
      await assertJobExists(database, report.jobId);
      await upsertJobReport(database, report, clock.getNow());
      response.sendStatus(204);
    },
  );

  return router;
}
