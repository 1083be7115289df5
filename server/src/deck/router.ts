import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { RankingDependencies } from '../feed/viewer.ts';
import { saveCardState } from './card-state-service.ts';
import { getDeck } from './service.ts';

export function createDeckRouter(dependencies: RankingDependencies): Router {
  const router = Router();

  router.get('/deck', async (_request, response: ApiResponse<'getDeck'>) => {
    response.json(await getDeck(dependencies, response.locals.userId));
  });

  router.post(
    '/deck/:id/state',
    async (request: ApiRequest<'saveCardState'>, response: ApiResponse<'saveCardState'>) => {
      const change = { userId: response.locals.userId, cardId: request.params.id, state: request.body.state };
      response.json({ state: await saveCardState(dependencies, change) });
    },
  );

  return router;
}
