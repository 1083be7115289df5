import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { getCompany } from './repository.ts';

export function createCompaniesRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  router.get(
    '/companies/:id',
    async (request: ApiRequest<'getCompany'>, response: ApiResponse<'getCompany'>) => {
      response.json(await getCompany(database, request.params.id));
    },
  );

  return router;
}
