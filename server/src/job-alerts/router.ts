import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { deleteJobAlert, markJobAlertSeen } from './repository.ts';
import { createJobAlert, listJobAlerts, type JobAlertDependencies } from './service.ts';

export function createJobAlertsRouter(dependencies: JobAlertDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.get('/job-alerts', async (_request, response: ApiResponse<'listJobAlerts'>) => {
    response.json({ items: await listJobAlerts(dependencies, response.locals.userId) });
  });

  router.post(
    '/job-alerts',
    async (request: ApiRequest<'createJobAlert'>, response: ApiResponse<'createJobAlert'>) => {
      response.json(await createJobAlert(dependencies, response.locals.userId, request.body.search));
    },
  );

  router.post(
    '/job-alerts/:id/seen',
    async (request: ApiRequest<'markJobAlertSeen'>, response: ApiResponse<'markJobAlertSeen'>) => {
      await markJobAlertSeen(database, response.locals.userId, request.params.id, clock.getNow());
      response.sendStatus(204);
    },
  );

  router.delete(
    '/job-alerts/:id',
    async (request: ApiRequest<'deleteJobAlert'>, response: ApiResponse<'deleteJobAlert'>) => {
      await deleteJobAlert(database, response.locals.userId, request.params.id);
      response.sendStatus(204);
    },
  );

  return router;
}
