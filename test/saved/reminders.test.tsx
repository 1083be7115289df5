import { act } from '@testing-library/react-native';

import type { NotificationPermissionStatus } from '../../src/services/notificationPermissions';
import { createAppStore } from '../../src/store/createAppStore';
import { settingsChanged } from '../../src/store/settingsSlice';
import {
  buildApplication,
  buildDeck,
  buildDeckCard,
  buildJobItem,
  device,
  flushUpdates,
  pressButton,
  renderApp,
} from '../support';
import { setProcessTimeZone } from '../support/processTimeZone';

jest.mock('../../src/store/createAppStore', () => ({
  createAppStore: jest.fn(jest.requireActual('../../src/store/createAppStore').createAppStore),
}));

const EXPECTED_TIMES = ['2027-02-26T09:00:00.000Z', '2027-02-28T09:00:00.000Z'];

/** Saves a job whose deadline is 1 March from the deck. */
async function saveJobWithDeadline(notificationPermission: NotificationPermissionStatus = 'granted') {
  const content = buildJobItem({ deadline: '2027-03-01' });
  const app = await renderApp({
    data: { deck: buildDeck([buildDeckCard(content), buildDeckCard()]) },
    notificationPermission,
  });
  await pressButton('Save');
  const getReminderTimes = () =>
    app.services.reminderScheduler.remindersByKind.deadline.map(({ date }) => date.toISOString());
  return { ...app, job: content.item, getReminderTimes };
}

async function returnToApp() {
  device.setAppState('background');
  await flushUpdates();
  jest.setSystemTime(Date.now() + 1000);
  device.setAppState('active');
  await flushUpdates();
  await flushUpdates();
}

test('saving a job schedules its reminders', async () => {
  const { getReminderTimes } = await saveJobWithDeadline();

  expect(getReminderTimes()).toEqual(EXPECTED_TIMES);
});

test('undoing the save cancels them', async () => {
  const { getReminderTimes } = await saveJobWithDeadline();

  await pressButton('Undo last swipe');

  expect(getReminderTimes()).toEqual([]);
});

test('an application for the job cancels them', async () => {
  const { api, job, getReminderTimes } = await saveJobWithDeadline();

  api.data.applications = [buildApplication(job)];
  await returnToApp();

  expect(getReminderTimes()).toEqual([]);
});

test('turning the setting off cancels them', async () => {
  const { getReminderTimes } = await saveJobWithDeadline();
  const { store } = jest.mocked(createAppStore).mock.results[0].value;

  act(() => void store.dispatch(settingsChanged({ isDeadlineReminderEnabled: false })));

  expect(getReminderTimes()).toEqual([]);
});

test('they are scheduled only once the permission is granted', async () => {
  const { services, getReminderTimes } = await saveJobWithDeadline('denied');
  expect(getReminderTimes()).toEqual([]);

  services.notificationPermissions.status = 'granted';
  await returnToApp();

  expect(getReminderTimes()).toEqual(EXPECTED_TIMES);
});

test('they move to 09:00 in a new time zone', async () => {
  const { getReminderTimes } = await saveJobWithDeadline();

  setProcessTimeZone('Asia/Tokyo');
  await returnToApp();

  expect(getReminderTimes()).toEqual(['2027-02-26T00:00:00.000Z', '2027-02-28T00:00:00.000Z']);
});

test('saving a job without a deadline reschedules nothing', async () => {
  const { services } = await saveJobWithDeadline();
  services.reminderScheduler.replaceReminders.mockClear();

  await pressButton('Save');

  expect(services.reminderScheduler.replaceReminders).not.toHaveBeenCalledWith('deadline', expect.anything());
});
