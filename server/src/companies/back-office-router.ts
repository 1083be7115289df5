import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { assertUniqueValues } from '../back-office/batch-validation.ts';
import type { Dependencies } from '../dependencies.ts';
import { upsertCompanies } from './repository.ts';

export function createCompaniesBackOfficeRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  router.put(
    '/companies',
    async (request: ApiRequest<'publishCompanies'>, response: ApiResponse<'publishCompanies'>) => {
      const { items } = request.body;
      assertUniqueValues(items, 'id');
      await upsertCompanies(database, items);
      response.json({ itemCount: items.length });
    },
  );

  return router;
}
