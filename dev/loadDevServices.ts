import { Platform } from 'react-native';
import type { DevServices } from './FakePushService';

export async function loadDevServices(): Promise<DevServices> {
  // Imported on demand, because several native modules throw when a browser evaluates them.
  const services =
    Platform.OS === 'web'
      ? (await import('./browser/browserServices')).createBrowserServices()
      : (await import('./phoneServices')).createPhoneServices();
  await services.pushService.tapLaunchMessage();
  void services.pushService.listenToRelay();
  return services;
}
