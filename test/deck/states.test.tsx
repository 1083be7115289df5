import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildDeck,
  buildDeckCard,
  buildFeedItem,
  buildJobItem,
  buildProblem,
  device,
  flushUpdates,
  pressButton,
  renderApp,
} from '../support';
import { buildJobDeck, renderJobDeck } from './support';

const MINUTE_MS = 60_000;

describe('after the last card', () => {
  async function finishDeck() {
    await renderJobDeck(2, { feed: [buildFeedItem(buildJobItem({ title: 'Feed job' }))] });
    await pressButton('Save');
    await pressButton('Skip');
  }

  test('the panel lists only what was saved', async () => {
    await finishDeck();

    expect(screen.getByRole('heading', { name: "You're done for today" })).toBeOnTheScreen();
    expect(screen.getByText(/You saved 1 card\./)).toBeOnTheScreen();
    expect(screen.getByText('Job 1')).toBeOnTheScreen();
    expect(screen.queryByText('Job 2')).toBeNull();
  });

  test('the panel opens the Feed', async () => {
    await finishDeck();

    await pressButton('Browse the Feed');

    expect(await screen.findByText('Feed job')).toBeOnTheScreen();
  });

  test('Undo restores the last card', async () => {
    await finishDeck();

    await pressButton('Undo last swipe');

    expect(screen.getByTestId('top-card')).toHaveTextContent(/Job 2/);
  });
});

describe('when the local date changes', () => {
  const buildNextDeck = () =>
    buildDeck([buildDeckCard(buildJobItem({ title: 'New job' }))], { date: '2027-03-02' });

  async function renderBeforeMidnight() {
    jest.setSystemTime(new Date(2027, 2, 1, 23, 59));
    return renderApp({ data: { deck: { ...buildJobDeck(1), date: '2027-03-01' } } });
  }

  test('the open app loads the new deck', async () => {
    const { api } = await renderBeforeMidnight();
    api.data.deck = buildNextDeck();

    await advanceTime(MINUTE_MS);

    expect(await screen.findByText('New job')).toBeOnTheScreen();
  });

  test('the app retries if the server has not reached midnight', async () => {
    const { api } = await renderBeforeMidnight();
    await advanceTime(MINUTE_MS);
    api.data.deck = buildNextDeck();

    await advanceTime(MINUTE_MS);

    expect(await screen.findByText('New job')).toBeOnTheScreen();
  });

  test('a finished deck gives way to the skeleton while the new deck loads', async () => {
    const { api } = await renderBeforeMidnight();
    await pressButton('Skip');
    api.delayResponses('GET /deck');

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Loading your deck')).toBeOnTheScreen();
  });

  test('a finished deck stays on screen while the app retries', async () => {
    const { api } = await renderBeforeMidnight();
    await pressButton('Skip');
    await advanceTime(MINUTE_MS);
    api.delayResponses('GET /deck');

    await advanceTime(MINUTE_MS);

    expect(api.getRequests('GET /deck')).toHaveLength(3);
    expect(screen.getByRole('heading', { name: "You're done for today" })).toBeOnTheScreen();
  });

  test('the last deck stays readable offline', async () => {
    await renderBeforeMidnight();
    device.setOnline(false);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Job 1')).toBeOnTheScreen();
  });
});

test.each([
  [9, 'Good morning, Amara'],
  [12, 'Good afternoon, Amara'],
  [1, 'Good evening, Amara'],
])('at hour %i the greeting is "%s"', async (hour, expectedGreeting) => {
  jest.setSystemTime(new Date(2027, 2, 1, hour));

  await renderJobDeck(1);

  expect(screen.getByText(expectedGreeting)).toBeOnTheScreen();
});

test('an empty deck offers the Feed and shows no progress', async () => {
  await renderJobDeck(0);

  expect(screen.getByText('No cards today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Browse the Feed' })).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a job that closes while the device is offline leaves the stack', async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 10, 59));
  const closingJob = buildJobItem({ title: 'Closing job', closesAt: new Date(2027, 2, 1, 11).toISOString() });
  await renderApp({
    data: {
      deck: buildDeck([buildDeckCard(closingJob), buildDeckCard(buildJobItem({ title: 'Open job' }))]),
    },
  });
  device.setOnline(false);
  expect(screen.getByText('Closing job')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Open job')).toBeOnTheScreen();
  expect(screen.getByText('0/1')).toBeOnTheScreen();
});

test('a failed first load offers Retry', async () => {
  const { api } = await renderApp({
    data: { deck: buildJobDeck(1) },
    handlers: { 'GET /deck': () => buildProblem(500) },
  });
  expect(screen.getByText('We couldn’t load your deck')).toBeOnTheScreen();
  api.resetHandler('GET /deck');

  await pressButton('Retry');

  expect(await screen.findByText('Job 1')).toBeOnTheScreen();
});

test('a failed refresh keeps the cached deck under the retry banner', async () => {
  const { api, relaunchApp } = await renderJobDeck(1);
  api.setHandler('GET /deck', () => buildProblem(500));

  await relaunchApp();

  expect(screen.getByText('We couldn’t refresh your deck')).toBeOnTheScreen();
  expect(screen.getByText('Job 1')).toBeOnTheScreen();
});

test('a press opens the detail, marks the card opened and leaves it on the stack', async () => {
  const { api } = await renderJobDeck(2);

  fireEvent.press(screen.getByTestId('top-card'));
  expect(await screen.findByText(/two-year programme/)).toBeOnTheScreen();
  await flushUpdates();
  await pressButton('Back');

  expect(api.data.deck.cards[0].state).toBe('opened');
  expect(screen.getByTestId('top-card')).toHaveTextContent(/Job 1/);
});
