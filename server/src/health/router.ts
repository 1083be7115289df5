import { Router } from 'express';
import type { ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';

export function createHealthRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  router.get('/health', async (_request, response: ApiResponse<'getHealth'>) => {
    await database.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
