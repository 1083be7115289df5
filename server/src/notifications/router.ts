import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteSessionPushToken, getPreferences, upsertPreferences, upsertPushToken } from './repository.ts';

export function createNotificationsRouter({
  database,
  clock,
  pushSender,
}: Pick<Dependencies, 'database' | 'clock' | 'pushSender'>): Router {
  const router = Router();

  router.put(
    '/me/push-token',
    async (request: ApiRequest<'savePushToken'>, response: ApiResponse<'savePushToken'>) => {
      await upsertPushToken(database, response.locals, request.body, clock.getNow());
      response.json({ isDeliveryConfigured: pushSender !== undefined });
    },
  );

  router.delete('/me/push-token', async (_request, response: ApiResponse<'deletePushToken'>) => {
    await deleteSessionPushToken(database, response.locals.sessionId);
    response.sendStatus(204);
  });

  router.get(
    '/me/notification-preferences',
    async (_request, response: ApiResponse<'getNotificationPreferences'>) => {
      response.json(await getPreferences(database, response.locals.userId));
    },
  );

  router.put(
    '/me/notification-preferences',
    async (
      request: ApiRequest<'saveNotificationPreferences'>,
      response: ApiResponse<'saveNotificationPreferences'>,
    ) => {
      await upsertPreferences(database, response.locals.userId, request.body);
      response.json(await getPreferences(database, response.locals.userId));
    },
  );

  return router;
}
