import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { assertCompanyExists } from '../companies/repository.ts';
import { writeWithinRowLimit } from '../saved-items/row-limit.ts';
import { deleteHiddenCompany, insertHiddenCompany, listHiddenCompanies } from './repository.ts';

export function createHiddenCompaniesRouter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Router {
  const router = Router();

  router.get('/hidden-companies', async (_request, response: ApiResponse<'listHiddenCompanies'>) => {
    response.json({ items: await listHiddenCompanies(database, response.locals.userId) });
  });

  router.put(
    '/hidden-companies/:companyId',
    async (request: ApiRequest<'hideCompany'>, response: ApiResponse<'hideCompany'>) => {
      const { userId } = response.locals;
      const { companyId } = request.params;
      await runInTransaction(database, async (transaction) => {
        await assertCompanyExists(transaction, companyId);
        await writeWithinRowLimit(transaction, userId, 'hidden_companies', () =>
          insertHiddenCompany(transaction, userId, companyId, clock.getNow()),
        );
      });
      response.sendStatus(204);
    },
  );

  router.delete(
    '/hidden-companies/:companyId',
    async (request: ApiRequest<'unhideCompany'>, response: ApiResponse<'unhideCompany'>) => {
      await deleteHiddenCompany(database, response.locals.userId, request.params.companyId);
      response.sendStatus(204);
    },
  );

  return router;
}
