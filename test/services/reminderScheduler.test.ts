import * as Notifications from 'expo-notifications';

import { createNativeReminderScheduler } from '../../src/services/reminderScheduler';

const mocks = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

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
