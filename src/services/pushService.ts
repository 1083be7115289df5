import * as Notifications from 'expo-notifications';

import { createNotificationChannel } from './notificationChannel';

export interface PushMessage {
  title: string;
  body: string;
  /** `data.type` is `unlock`, `job_alert` or a `ReminderKind`. */
  data: Record<string, unknown>;
}

export type PushListener = (message: PushMessage) => void;

export interface PushService {
  /** Prompts if the system allows it, and resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null when the device cannot receive push messages. */
  getToken(): Promise<string | null>;
  /** Reports notifications that arrive in the foreground. Returns the unsubscribe function. */
  onReceive(listener: PushListener): () => void;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  onTap(listener: PushListener): () => void;
}

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  return { title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} };
}

export function createNativePushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      await createNotificationChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    },

    async getToken() {
      try {
        const { data } = await Notifications.getDevicePushTokenAsync();
        return data;
      } catch {
        // Android rejects when the build has no Firebase configuration.
        return null;
      }
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(toPushMessage(notification)),
      );
      return () => subscription.remove();
    },

    onTap(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive the same tap as a launch tap.
        Notifications.clearLastNotificationResponse();
        listener(toPushMessage(response.notification));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
