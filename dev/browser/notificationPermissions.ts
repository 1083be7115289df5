import type { NotificationPermissionStatus } from '../../src/services/notificationPermissions';
import type { PushPermissions } from '../FakePushService';
import { devSettings } from '../settings';
import { STORAGE_KEYS } from '../storageKeys';

async function getStatus(): Promise<NotificationPermissionStatus> {
  const status = localStorage.getItem(STORAGE_KEYS.notificationPermission);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

async function requestPermission(): Promise<boolean> {
  if ((await getStatus()) === 'undetermined') {
    localStorage.setItem(STORAGE_KEYS.notificationPermission, devSettings.notificationPromptAnswer);
  }
  return (await getStatus()) === 'granted';
}

export const browserNotificationPermissions: PushPermissions = { getStatus, requestPermission };
