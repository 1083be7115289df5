import { createNativeServices } from '../src/services/nativeServices';
import { FakePushService, type DevServices } from './FakePushService';
import { devSettings } from './settings';

export function createPhoneServices(): DevServices {
  const nativeServices = createNativeServices(devSettings.apiUrl);
  // Reminders are real local notifications, so the permission and their taps still come from the system.
  const pushService = new FakePushService({
    getStatus: () => nativeServices.notificationPermissions.getStatus(),
    requestPermission: () => nativeServices.pushService.requestPermission(),
  });
  nativeServices.pushService.onTap((message) => pushService.tapMessage(message));
  return { ...nativeServices, pushService };
}
