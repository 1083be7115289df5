import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const NOTIFICATION_CHANNEL_ID = 'default';

/** Android 13 and later show the permission prompt only after a channel exists. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
      name: 'Alerts and reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
