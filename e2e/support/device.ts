import { randomUUID } from 'node:crypto';
import type { BrowserContext, Page } from '@playwright/test';
import type { DeviceLog } from '../../dev/browser/deviceLog';
import type { DevSettings } from '../../dev/settings';
import { STORAGE_KEYS } from '../../dev/storageKeys';
import type { NotificationPermissionStatus } from '../../src/services/notificationPermissions';
import type { PushMessage } from '../../src/services/pushService';
import type { Tokens } from '../../src/services/tokenStorage';
import { getApiUrl } from './apiClient';
import { BLANK_PAGE_PATH } from './previewServer';
import type { User } from './users';

/** Gives the context this run's API and a push token of its own. */
export async function configureDevice(
  context: BrowserContext,
  notificationPromptAnswer: DevSettings['notificationPromptAnswer'],
) {
  const settings: DevSettings = {
    apiUrl: getApiUrl(),
    pushToken: `fake-push-token-${randomUUID()}`,
    isPanelVisible: false,
    notificationPromptAnswer,
  };
  await context.addInitScript((devSettings) => {
    globalThis.devSettingsOverride = devSettings;
    // Without this API, NetInfo listens to the `online` and `offline` events, which setOffline always fires.
    Reflect.deleteProperty(Navigator.prototype, 'connection');
  }, settings);
}

async function writeStorage(page: Page, entries: Record<string, string>) {
  await page.evaluate((values) => void Object.assign(localStorage, values), entries);
}

/** Launches the app at the deep link `path`, with a new session of `user` already stored. */
export async function launchApp(
  page: Page,
  user: User,
  { path = '/', notificationPermission = 'granted' as NotificationPermissionStatus } = {},
) {
  const tokens = await user.sendRequest<Tokens>('POST', '/dev/me/sessions');
  await page.goto(BLANK_PAGE_PATH);
  await writeStorage(page, {
    [STORAGE_KEYS.tokens]: JSON.stringify(tokens),
    [STORAGE_KEYS.notificationPermission]: notificationPermission,
    'persist:session': JSON.stringify({
      userId: JSON.stringify(user.id),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  });
  await page.goto(path);
}

/** On a phone the app is installed, so its own files must load without the device's network. */
async function serveAppFilesOffline(page: Page) {
  await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // A fulfilled document has no IP address, so Chromium asks before it may call the API on loopback.
  await page.context().grantPermissions(['local-network-access']);
}

/** A cold start that keeps the device's storage. */
export async function relaunchApp(page: Page, path = '/') {
  if (await page.evaluate(() => !navigator.onLine)) await serveAppFilesOffline(page);
  await page.goto(path);
}

/** A cold start caused by a tap on the notification `message`. */
export async function relaunchFromNotification(page: Page, message: PushMessage) {
  await writeStorage(page, { [STORAGE_KEYS.launchMessage]: JSON.stringify(message) });
  await relaunchApp(page);
}

/** Changes the permission as the system's settings would. */
export function setNotificationPermission(page: Page, status: NotificationPermissionStatus) {
  return writeStorage(page, { [STORAGE_KEYS.notificationPermission]: status });
}

export function goOffline(page: Page) {
  return page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

/** Changes React Native's AppState, which react-native-web derives from the document's visibility. */
export function setAppState(page: Page, appState: 'active' | 'background') {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

export function readDeviceLog(page: Page): Promise<DeviceLog> {
  return page.evaluate(() => globalThis.deviceLog);
}

export function getPushBanner(page: Page) {
  return page.getByTestId('push-banner');
}
