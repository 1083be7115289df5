/** The stand-ins' AsyncStorage keys. In a browser they are localStorage keys, which Playwright also writes. */
export const STORAGE_KEYS = {
  tokens: 'dev:tokens',
  unrevokedToken: 'dev:unrevoked-token',
  notificationPermission: 'dev:notification-permission',
  cameraPermission: 'dev:camera-permission',
  launchMessage: 'dev:launch-message',
};
