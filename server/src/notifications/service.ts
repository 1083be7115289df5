import type { Queryable } from '../database/pool.ts';
import { enqueueTask } from '../database/task-queue.ts';
import type { PushMessage } from './push-sender.ts';
import { getPreferences, listPushSessionIds } from './repository.ts';

const PREFERENCE_NAMES = { unlock: 'isUnlockAlertEnabled', job_alert: 'isJobAlertEnabled' } as const;

/** Does nothing when the user has switched this type of message off. */
export async function enqueuePushMessage(
  transaction: Queryable,
  userId: string,
  message: PushMessage,
): Promise<void> {
  const preferences = await getPreferences(transaction, userId);
  if (!preferences[PREFERENCE_NAMES[message.data.type]]) return;

  // One task per device, so that a retry for one does not repeat the message on another.
  for (const sessionId of await listPushSessionIds(transaction, userId)) {
    await enqueueTask(transaction, 'send_push_message', { sessionId, message });
  }
}
