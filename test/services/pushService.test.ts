import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from '../../src/services/pushService';

const mocks = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

const message = { title: 'Halden Capital', body: 'Unlocked your profile', data: { type: 'unlock' } };
const notification = { request: { content: message } };

it.each([true, false])("resolves to the user's answer, %s", async (granted) => {
  mocks.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createNativePushService().requestPermission()).toBe(granted);
});

it('creates a channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt;
  mocks.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = mocks.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createNativePushService().requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('returns the device token', async () => {
  mocks.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });

  expect(await createNativePushService().getToken()).toBe('device-token');
});

it('returns no token when the build has no push configuration', async () => {
  mocks.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await createNativePushService().getToken()).toBeNull();
});

it('shows a banner for a notification in the foreground', async () => {
  createNativePushService();

  const [{ handleNotification }] = mocks.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports a received notification', () => {
  const listener = jest.fn();
  createNativePushService().onReceive(listener);

  mocks.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(listener).toHaveBeenCalledWith(message);
});

it('reports a tap', () => {
  const listener = jest.fn();
  createNativePushService().onTap(listener);

  mocks.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(listener).toHaveBeenCalledWith(message);
});

it('reports and clears the tap that launched the app', () => {
  mocks.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();

  createNativePushService().onTap(listener);

  expect(listener).toHaveBeenCalledWith(message);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});

it('removes the native subscription on unsubscribe', () => {
  const unsubscribe = createNativePushService().onTap(jest.fn());

  unsubscribe();

  expect(mocks.addNotificationResponseReceivedListener.mock.results[0].value.remove).toHaveBeenCalled();
});
