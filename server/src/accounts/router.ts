import { Router } from 'express';
import type { ApiResponse } from '../api/types.ts';
import { getIpAddress } from '../http/ip-address.ts';
import { readUserData } from './export-repository.ts';
import { deleteAccount, getAccount, resendConfirmationEmail, type AccountDependencies } from './service.ts';

export function createAccountsRouter(dependencies: AccountDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.get('/me', async (_request, response: ApiResponse<'getAccount'>) => {
    response.json(await getAccount(database, response.locals.userId));
  });

  router.delete('/me', async (_request, response: ApiResponse<'deleteAccount'>) => {
    await deleteAccount(dependencies, response.locals.userId);
    response.sendStatus(204);
  });

  router.post('/me/confirmation-email', async (request, response: ApiResponse<'resendConfirmationEmail'>) => {
    await resendConfirmationEmail(dependencies, response.locals.userId, getIpAddress(request));
    response.sendStatus(204);
  });

  router.get('/me/export', async (_request, response: ApiResponse<'exportAccount'>) => {
    const userData = await readUserData(database, response.locals.userId);
    response.json({ exportedAt: clock.getNow().toISOString(), ...userData });
  });

  return router;
}
