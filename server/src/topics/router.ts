import { Router } from 'express';
import type { ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { listTopics } from './repository.ts';

export function createTopicsRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  router.get('/topics', async (_request, response: ApiResponse<'listTopics'>) => {
    response.json({ items: await listTopics(database) });
  });

  return router;
}
