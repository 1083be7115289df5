import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { publishJobs } from './publishing-service.ts';

export function createJobsBackOfficeRouter(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'gazetteer'>,
): Router {
  const router = Router();

  router.put('/jobs', async (request: ApiRequest<'publishJobs'>, response: ApiResponse<'publishJobs'>) => {
    const { items } = request.body;
    await publishJobs(dependencies, items);
    response.json({ itemCount: items.length });
  });

  return router;
}
