import { Appearance } from 'react-native';
import { FakePushService, type DevServices } from '../FakePushService';
import { devSettings } from '../settings';
import { browserHaptics, browserReminderScheduler } from './deviceLog';
import { browserFileSharer } from './fileSharer';
import { frameInAppBrowser } from './inAppBrowser';
import { browserNotificationPermissions } from './notificationPermissions';
import { browserTokenStorage } from './tokenStorage';
import { browserVideoServices } from './videoServices';

// react-native-web lacks this function, which ThemeProvider calls.
Appearance.setColorScheme = (colorScheme) => {
  document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
};

// The browser's own image drag would cancel a swipe made with a mouse.
document.addEventListener('dragstart', (event) => event.preventDefault());

export function createBrowserServices(): DevServices {
  return {
    apiUrl: devSettings.apiUrl,
    redirectUri: `${window.location.origin}/auth/callback`,
    tokenStorage: browserTokenStorage,
    haptics: browserHaptics,
    pushService: new FakePushService(browserNotificationPermissions),
    notificationPermissions: browserNotificationPermissions,
    reminderScheduler: browserReminderScheduler,
    fileSharer: browserFileSharer,
    inAppBrowser: frameInAppBrowser,
    ...browserVideoServices,
  };
}
