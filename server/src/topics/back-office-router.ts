import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { assertUniqueValues } from '../back-office/batch-validation.ts';
import type { Dependencies } from '../dependencies.ts';
import { upsertTopics } from './repository.ts';

export function createTopicsBackOfficeRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  router.put(
    '/topics',
    async (request: ApiRequest<'publishTopics'>, response: ApiResponse<'publishTopics'>) => {
      const { items } = request.body;
      assertUniqueValues(items, 'id');
      await upsertTopics(database, items);
      response.json({ itemCount: items.length });
    },
  );

  return router;
}
