import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { getProfile, updateVisibility } from './repository.ts';
import { saveProfile, saveTimeZone, type ProfileDependencies } from './service.ts';

export function createProfilesRouter(dependencies: ProfileDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.get('/me/profile', async (_request, response: ApiResponse<'getProfile'>) => {
    response.json(await getProfile(database, response.locals.userId));
  });

  router.put(
    '/me/profile',
    async (request: ApiRequest<'saveProfile'>, response: ApiResponse<'saveProfile'>) => {
      response.json(await saveProfile(dependencies, response.locals.userId, request.body));
    },
  );

  router.put(
    '/me/time-zone',
    async (request: ApiRequest<'saveTimeZone'>, response: ApiResponse<'saveTimeZone'>) => {
      await saveTimeZone(database, response.locals.userId, request.body.timeZone);
      response.sendStatus(204);
    },
  );

  router.put(
    '/me/visibility',
    async (request: ApiRequest<'saveVisibility'>, response: ApiResponse<'saveVisibility'>) => {
      const { userId } = response.locals;
      await updateVisibility(database, userId, request.body.isVisibleToRecruiters, clock.getNow());
      response.json(await getProfile(database, userId));
    },
  );

  return router;
}
