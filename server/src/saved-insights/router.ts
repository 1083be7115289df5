import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { clampClientTime } from '../saved-items/client-time.ts';
import { deleteSavedInsight, findSavedInsight, listSavedInsights } from './repository.ts';
import { saveInsight } from './service.ts';

export function createSavedInsightsRouter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Router {
  const router = Router();

  router.get('/saved-insights', async (_request, response: ApiResponse<'listSavedInsights'>) => {
    response.json({ items: await listSavedInsights(database, response.locals.userId) });
  });

  router.put(
    '/saved-insights/:itemType/:id',
    async (request: ApiRequest<'saveInsight'>, response: ApiResponse<'saveInsight'>) => {
      const { userId } = response.locals;
      const key = { itemType: request.params.itemType, itemId: request.params.id };
      const savedInsight = await runInTransaction(database, async (transaction) => {
        await saveInsight(transaction, userId, key, clampClientTime(clock, request.body?.createdAt));
        return findSavedInsight(transaction, userId, key);
      });
      response.json(savedInsight);
    },
  );

  router.delete(
    '/saved-insights/:itemType/:id',
    async (request: ApiRequest<'deleteSavedInsight'>, response: ApiResponse<'deleteSavedInsight'>) => {
      const { itemType, id: itemId } = request.params;
      await deleteSavedInsight(database, response.locals.userId, { itemType, itemId });
      response.sendStatus(204);
    },
  );

  return router;
}
