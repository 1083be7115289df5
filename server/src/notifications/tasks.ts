import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { UnregisteredPushTokenError, type PushMessage } from './push-sender.ts';
import { deletePushToken, findPushToken } from './repository.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_push_message: { sessionId: string; message: PushMessage };
    }
  }
}

export function createNotificationTasks({
  database,
  clock,
  pushSender,
}: Pick<Dependencies, 'database' | 'clock' | 'pushSender'>): TaskList {
  return {
    async send_push_message({ sessionId, message }) {
      // The token is read now, because the device can have signed out or changed account since the task was queued.
      const pushToken = await findPushToken(database, sessionId, clock.getNow());
      if (!pushToken || !pushSender) return;
      try {
        await pushSender.sendMessage({ ...pushToken, ...message });
      } catch (error) {
        if (!(error instanceof UnregisteredPushTokenError)) throw error;
        await deletePushToken(database, pushToken.token);
      }
    },
  };
}
