import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { getProfile } from '../profiles/repository.ts';
import { listFeed } from './service.ts';
import { createViewer, type RankingDependencies } from './viewer.ts';

export function createFeedRouter({ database, clock, gazetteer }: RankingDependencies): Router {
  const router = Router();

  router.get('/feed', async (request: ApiRequest<'listFeed'>, response: ApiResponse<'listFeed'>) => {
    const viewer = createViewer({ clock, gazetteer }, await getProfile(database, response.locals.userId));
    response.json(await listFeed(database, viewer, request.query));
  });

  return router;
}
