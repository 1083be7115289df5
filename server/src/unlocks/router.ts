import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { buildPage, decodeCursor, timestampCursorSchema } from '../http/pagination.ts';
import { countUnseenUnlocks, listUnlocks, markUnlocksSeen } from './repository.ts';

export function createUnlocksRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  router.get('/unlocks', async (request: ApiRequest<'listUnlocks'>, response: ApiResponse<'listUnlocks'>) => {
    const { userId } = response.locals;
    const unlocks = await listUnlocks(
      database,
      userId,
      decodeCursor(request.query.cursor, timestampCursorSchema),
    );
    response.json({
      ...buildPage(unlocks, (unlock) => [unlock.unlockedAt, unlock.id]),
      unseenCount: await countUnseenUnlocks(database, userId),
    });
  });

  router.post(
    '/unlocks/seen',
    async (request: ApiRequest<'markUnlocksSeen'>, response: ApiResponse<'markUnlocksSeen'>) => {
      await markUnlocksSeen(database, response.locals.userId, request.body.unlockIds);
      response.sendStatus(204);
    },
  );

  return router;
}
