import * as Notifications from 'expo-notifications';

import { createNotificationChannel, NOTIFICATION_CHANNEL_ID } from './notificationChannel';

export type ReminderKind = 'daily_deck' | 'deadline';

export interface Reminder {
  title: string;
  body: string;
  date: Date;
}

export interface ReminderScheduler {
  /** Replaces every scheduled notification of `kind` with the earliest 32 of `reminders`. */
  replaceReminders(kind: ReminderKind, reminders: Reminder[]): Promise<void>;
  /** Cancels scheduled notifications of every kind and dismisses delivered ones. */
  cancelAllReminders(): Promise<void>;
}

// iOS keeps 64 scheduled notifications, which the two kinds share.
const MAX_REMINDER_COUNT_PER_KIND = 32;

async function replaceReminders(kind: ReminderKind, reminders: Reminder[]): Promise<void> {
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (content.data?.type === kind) await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  await createNotificationChannel();
  const earliestReminders = [...reminders]
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT_PER_KIND);
  for (const { title, body, date } of earliestReminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { type: kind } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: NOTIFICATION_CHANNEL_ID,
      },
    });
  }
}

async function cancelAllReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createNativeReminderScheduler(): ReminderScheduler {
  let lastOperation = Promise.resolve();

  // Interleaved operations would duplicate reminders, or schedule them after a cancellation.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    replaceReminders: (kind, reminders) => enqueueOperation(() => replaceReminders(kind, reminders)),
    cancelAllReminders: () => enqueueOperation(cancelAllReminders),
  };
}
