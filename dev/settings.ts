import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 3000;

export interface DevSettings {
  apiUrl: string;
  pushToken: string;
  isPanelVisible: boolean;
  /** The answer that the browser's stand-in gives to the notification prompt. */
  notificationPromptAnswer: 'granted' | 'denied';
}

declare global {
  /** Playwright sets this before the bundle runs, so that one bundle serves every test run. */
  var devSettingsOverride: DevSettings | undefined;
}

function getMetroHostName(): string {
  return Platform.OS === 'web'
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

export const devSettings: DevSettings = globalThis.devSettingsOverride ?? {
  apiUrl: (process.env.EXPO_PUBLIC_API_URL || `http://${getMetroHostName()}:${API_PORT}`).replace(/\/$/, ''),
  pushToken: `fake-push-token-${Platform.OS}`,
  isPanelVisible: true,
  notificationPromptAnswer: 'granted',
};
