import { act } from '@testing-library/react-native';

import { nativeInAppBrowser } from '../../src/services/inAppBrowser';
import type { NotificationPermissionStatus } from '../../src/services/notificationPermissions';
import type { PushListener, PushMessage } from '../../src/services/pushService';
import type { Reminder, ReminderKind } from '../../src/services/reminderScheduler';
import type { Services } from '../../src/services/services';
import type { Tokens } from '../../src/services/tokenStorage';
import { createFakeVideoServices } from './fakeVideoServices';

export function createFakeTokenStorage(initialTokens: Tokens | null = null) {
  let storedTokens = initialTokens;
  let unrevokedToken: string | null = null;
  return {
    loadTokens: async () => storedTokens,
    saveTokens: async (tokens: Tokens) => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = null),
    loadUnrevokedToken: async () => unrevokedToken,
    saveUnrevokedToken: async (token: string) => void (unrevokedToken = token),
    clearUnrevokedToken: async () => void (unrevokedToken = null),
  };
}

function createPushEvent() {
  const listeners = new Set<PushListener>();
  return {
    subscribe(listener: PushListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(data: PushMessage['data']) {
      act(() => [...listeners].forEach((listener) => listener({ title: 'GradDeck', body: '', data })));
    },
  };
}

function createFakeNotifications(initialStatus: NotificationPermissionStatus) {
  const receiveEvent = createPushEvent();
  const tapEvent = createPushEvent();
  const notificationPermissions = {
    status: initialStatus,
    getStatus: async (): Promise<NotificationPermissionStatus> => notificationPermissions.status,
  };
  const pushService = {
    /** The user allows notifications, unless they were denied before. */
    requestPermission: jest.fn(async () => {
      if (notificationPermissions.status === 'undetermined') notificationPermissions.status = 'granted';
      return notificationPermissions.status === 'granted';
    }),
    getToken: jest.fn(async (): Promise<string | null> => 'test-push-token'),
    onReceive: receiveEvent.subscribe,
    onTap: tapEvent.subscribe,
    emitReceive: receiveEvent.emit,
    emitTap: tapEvent.emit,
  };
  return { notificationPermissions, pushService };
}

function createFakeReminderScheduler() {
  const remindersByKind: Record<ReminderKind, Reminder[]> = { daily_deck: [], deadline: [] };
  return {
    remindersByKind,
    replaceReminders: jest.fn(async (kind: ReminderKind, reminders: Reminder[]) => {
      remindersByKind[kind] = reminders;
    }),
    cancelAllReminders: jest.fn(async () => {
      remindersByKind.daily_deck = [];
      remindersByKind.deadline = [];
    }),
  };
}

export function createFakeServices(
  tokens: Tokens | null = null,
  notificationPermission: NotificationPermissionStatus = 'undetermined',
) {
  return {
    apiUrl: 'https://api.example.com',
    redirectUri: 'com.graddeck.app://auth/callback',
    tokenStorage: createFakeTokenStorage(tokens),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    ...createFakeNotifications(notificationPermission),
    reminderScheduler: createFakeReminderScheduler(),
    fileSharer: {
      shareJsonFile: jest.fn(async (_fileName: string, _json: string) => {}),
      deleteSharedFiles: jest.fn(),
    },
    inAppBrowser: nativeInAppBrowser,
    ...createFakeVideoServices(),
  } satisfies Services;
}
