import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { clampClientTime } from '../saved-items/client-time.ts';
import { deleteFavourite, getFavourite, listFavourites } from './repository.ts';
import { saveFavourite } from './service.ts';

export function createFavouritesRouter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Router {
  const router = Router();

  router.get('/favourites', async (_request, response: ApiResponse<'listFavourites'>) => {
    response.json({ items: await listFavourites(database, response.locals.userId, clock.getNow()) });
  });

  router.get(
    '/favourites/:jobId',
    async (request: ApiRequest<'getFavourite'>, response: ApiResponse<'getFavourite'>) => {
      response.json(
        await getFavourite(database, response.locals.userId, request.params.jobId, clock.getNow()),
      );
    },
  );

  router.put(
    '/favourites/:jobId',
    async (request: ApiRequest<'saveFavourite'>, response: ApiResponse<'saveFavourite'>) => {
      const { userId } = response.locals;
      const { jobId } = request.params;
      const favourite = await runInTransaction(database, async (transaction) => {
        await saveFavourite(transaction, userId, jobId, clampClientTime(clock, request.body?.createdAt));
        return getFavourite(transaction, userId, jobId, clock.getNow());
      });
      response.json(favourite);
    },
  );

  router.delete(
    '/favourites/:jobId',
    async (request: ApiRequest<'deleteFavourite'>, response: ApiResponse<'deleteFavourite'>) => {
      await deleteFavourite(database, response.locals.userId, request.params.jobId);
      response.sendStatus(204);
    },
  );

  return router;
}
