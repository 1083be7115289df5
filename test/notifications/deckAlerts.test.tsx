import { buildDeckAlerts } from '../../src/utils/deckAlerts';
import { renderFromProfile, toggleSwitch } from '../profile/support';
import { buildDeck, buildDeckCard, buildJobItem, pressButton, renderApp } from '../support';
import { setProcessTimeZone } from '../support/processTimeZone';

it.each([
  ['Europe/London', '2027-03-26T12:00:00Z', ['2027-03-27T09:00:00.000Z', '2027-03-28T08:00:00.000Z']],
  ['Asia/Kolkata', '2027-01-10T02:00:00Z', ['2027-01-10T03:30:00.000Z', '2027-01-11T03:30:00.000Z']],
])('alerts at each coming 09:00 in %s after %s', (timeZone, now, expectedTimes) => {
  setProcessTimeZone(timeZone);

  const alerts = buildDeckAlerts(Date.parse(now), false);

  expect(alerts.slice(0, 2).map(({ date }) => date.toISOString())).toEqual(expectedTimes);
});

it.each([
  ['pending', '2027-01-10T09:00:00Z'],
  ['dismissed', '2027-01-11T09:00:00Z'],
] as const)('with today’s cards %s at 07:00, first alerts at %s', async (state, expectedTime) => {
  jest.setSystemTime(Date.parse('2027-01-10T07:00:00Z'));
  const deck = buildDeck([buildDeckCard(buildJobItem(), { state })]);

  const { services } = await renderApp({ notificationPermission: 'granted', data: { deck } });

  expect(services.reminderScheduler.remindersByKind.daily_deck[0].date).toEqual(new Date(expectedTime));
});

describe('no alert is scheduled', () => {
  const data = { deck: buildDeck([buildDeckCard()]) };

  it('without the permission', async () => {
    const { services } = await renderApp({ notificationPermission: 'denied', data });

    expect(services.reminderScheduler.remindersByKind.daily_deck).toEqual([]);
  });

  it('while the deck has no cards', async () => {
    const { services } = await renderApp({
      notificationPermission: 'granted',
      data: { deck: buildDeck([]) },
    });

    expect(services.reminderScheduler.remindersByKind.daily_deck).toEqual([]);
  });

  it('after its switch is turned off', async () => {
    const { services } = await renderFromProfile('Settings', { notificationPermission: 'granted', data });

    await toggleSwitch('Daily deck');

    expect(services.reminderScheduler.remindersByKind.daily_deck).toEqual([]);
  });

  it('after sign-out', async () => {
    const { services } = await renderFromProfile('Settings', { notificationPermission: 'granted', data });

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    expect(services.reminderScheduler.remindersByKind.daily_deck).toEqual([]);
  });
});
