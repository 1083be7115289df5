import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { getJob } from './repository.ts';
import { searchJobs } from './search/service.ts';
import { listSimilarJobs } from './search/similar-jobs.ts';

export function createJobsRouter(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'gazetteer'>,
): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.get('/jobs', async (request: ApiRequest<'listJobs'>, response: ApiResponse<'listJobs'>) => {
    response.json(await searchJobs(dependencies, response.locals.userId, request.query));
  });

  router.get('/jobs/:id', async (request: ApiRequest<'getJob'>, response: ApiResponse<'getJob'>) => {
    response.json(await getJob(database, request.params.id, clock.getNow()));
  });

  router.get(
    '/jobs/:id/similar',
    async (request: ApiRequest<'listSimilarJobs'>, response: ApiResponse<'listSimilarJobs'>) => {
      response.json({
        items: await listSimilarJobs(dependencies, response.locals.userId, request.params.id),
      });
    },
  );

  return router;
}
