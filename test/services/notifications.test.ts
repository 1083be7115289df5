import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotificationPermissions } from '../../src/services/notificationPermissions';
import { createNativePushService } from '../../src/services/pushService';
import { createNativeReminderScheduler } from '../../src/services/reminderScheduler';

const mocks = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

describe('the permission status', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s without prompting', async (permission, expectedStatus) => {
    mocks.getPermissionsAsync.mockResolvedValue(permission);

    expect(await nativeNotificationPermissions.getStatus()).toBe(expectedStatus);
    expect(mocks.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('the push service', () => {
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
});

describe('the reminder scheduler', () => {
  const requestsById = new Map<string, Notifications.NotificationRequestInput>();
  const buildReminder = (title: string, day = 1) => ({
    title,
    body: 'Body',
    date: new Date(2030, 0, day, 9),
  });
  const getScheduledTitles = () => [...requestsById.values()].map(({ content }) => content.title);

  beforeEach(() => {
    requestsById.clear();
    mocks.scheduleNotificationAsync.mockImplementation(async (request) => {
      const identifier = String(mocks.scheduleNotificationAsync.mock.calls.length);
      requestsById.set(identifier, { ...request, identifier });
    });
    mocks.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requestsById.values()]);
    mocks.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
      requestsById.delete(identifier),
    );
    mocks.cancelAllScheduledNotificationsAsync.mockImplementation(async () => requestsById.clear());
  });

  it("schedules a reminder for its date, with its kind as the message's type", async () => {
    const reminder = buildReminder('Closes tomorrow');

    await createNativeReminderScheduler().replaceReminders('deadline', [reminder]);

    expect(mocks.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Closes tomorrow', body: 'Body', data: { type: 'deadline' } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.date,
        channelId: 'default',
      },
    });
  });

  it('replaces only reminders of the same kind, even when calls overlap', async () => {
    const scheduler = createNativeReminderScheduler();

    await Promise.all([
      scheduler.replaceReminders('daily_deck', [buildReminder('Deck')]),
      scheduler.replaceReminders('deadline', [buildReminder('Old')]),
      scheduler.replaceReminders('deadline', [buildReminder('New')]),
    ]);

    expect(getScheduledTitles()).toEqual(['Deck', 'New']);
  });

  it('keeps the earliest 32 reminders of a kind', async () => {
    const reminders = Array.from({ length: 40 }, (_, index) => buildReminder(`Day ${index + 1}`, index + 1));

    await createNativeReminderScheduler().replaceReminders('deadline', [...reminders].reverse());

    expect(getScheduledTitles()).toEqual(reminders.slice(0, 32).map(({ title }) => title));
  });

  it('leaves nothing scheduled when a cancellation overlaps a replacement', async () => {
    const scheduler = createNativeReminderScheduler();

    await Promise.all([
      scheduler.replaceReminders('deadline', [buildReminder('Old')]),
      scheduler.cancelAllReminders(),
    ]);

    expect(getScheduledTitles()).toEqual([]);
  });

  it('schedules again after a failure', async () => {
    const scheduler = createNativeReminderScheduler();
    mocks.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(scheduler.replaceReminders('deadline', [buildReminder('Old')])).rejects.toThrow();

    await scheduler.replaceReminders('deadline', [buildReminder('New')]);

    expect(getScheduledTitles()).toEqual(['New']);
  });
});
