// Defaults for modules that have no native side in Jest. A test file's own jest.mock replaces one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `com.graddeck.app://${path}`,
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      createHash('sha256').update(text).digest('base64'),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

jest.mock('expo-video', () => {
  const { createElement, useImperativeHandle, useState } = require('react');
  const { View } = require('react-native');
  const { FakeVideoPlayer, fakeVideoView } = require('./fakeVideoPlayer');
  return {
    VideoView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => fakeVideoView);
      return createElement(View, props);
    },
    useVideoPlayer: jest.fn(function useVideoPlayer(_source, setUpPlayer) {
      const [player] = useState(() => {
        const newPlayer = new FakeVideoPlayer();
        setUpPlayer?.(newPlayer);
        return newPlayer;
      });
      return player;
    }),
  };
});

jest.mock('expo-camera', () => {
  const permission = { granted: true, status: 'granted', canAskAgain: true, expires: 'never' };
  const getPermission = async () => permission;
  return {
    CameraView: require('react-native').View,
    Camera: {
      getCameraPermissionsAsync: jest.fn(getPermission),
      requestCameraPermissionsAsync: jest.fn(getPermission),
      getMicrophonePermissionsAsync: jest.fn(getPermission),
      requestMicrophonePermissionsAsync: jest.fn(getPermission),
    },
    useCameraPermissions: jest.fn(() => [permission, getPermission, getPermission]),
    useMicrophonePermissions: jest.fn(() => [permission, getPermission, getPermission]),
  };
});

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: {
    config: jest.fn(),
    fetch: jest.fn(),
    wrap: jest.fn(),
    fs: { dirs: {}, slice: jest.fn(), unlink: jest.fn() },
  },
}));
jest.mock('../../src/services/webStorage', () => ({ deleteWebStorage: jest.fn(async () => undefined) }));
