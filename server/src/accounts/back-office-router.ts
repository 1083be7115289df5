import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { importAccounts } from './import-service.ts';
import type { AccountDependencies } from './service.ts';

export function createAccountsBackOfficeRouter(dependencies: AccountDependencies): Router {
  const router = Router();

  router.put(
    '/accounts',
    async (request: ApiRequest<'importAccounts'>, response: ApiResponse<'importAccounts'>) => {
      const { items } = request.body;
      await importAccounts(dependencies, items);
      response.json({ itemCount: items.length });
    },
  );

  return router;
}
