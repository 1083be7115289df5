import * as Notifications from 'expo-notifications';

/** `undetermined` means that the system can still prompt; after `denied`, only its settings can grant. */
export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationPermissions {
  /** Reads the system permission without prompting. */
  getStatus(): Promise<NotificationPermissionStatus>;
}

export const nativeNotificationPermissions: NotificationPermissions = {
  async getStatus() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
};
