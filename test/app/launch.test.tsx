import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { Text } from '../../src/components/ui';
import { useDeck } from '../../src/hooks/useDeck';
import { DeckScreen } from '../../src/screens/DeckScreen';
import {
  advanceTime,
  buildDeck,
  buildDeckCard,
  buildJobItem,
  buildProfile,
  device,
  flushUpdates,
  pressButton,
  readStoredEntries,
  renderApp,
  USER_ID,
  writeStoredSlice,
} from '../support';
import { createFakeTokenStorage } from '../support/fakeServices';

jest.mock('../../src/screens/DeckScreen', () => ({ DeckScreen: jest.fn() }));
jest.mock('../../src/screens/UnlocksScreen', () => ({
  UnlocksScreen: () => {
    throw new Error('UnlocksScreen failed to render');
  },
}));

function FirstCardReason() {
  return <Text>{useDeck().data?.cards[0].reason.trim()}</Text>;
}

function buildDeckWithReason(reason: string) {
  return buildDeck([buildDeckCard(buildJobItem(), { reason })]);
}

const deck = buildDeckWithReason('Matches Law');

beforeEach(() => {
  jest.mocked(DeckScreen).mockImplementation(FirstCardReason);
});

describe('the splash screen', () => {
  it('stays while the session is being restored', async () => {
    await renderApp({
      services: {
        tokenStorage: { ...createFakeTokenStorage(), loadTokens: () => new Promise<null>(() => {}) },
      },
    });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides without waiting for a response', async () => {
    await renderApp({ handlers: { 'GET /me/profile': () => new Promise(() => {}) } });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe('a relaunch', () => {
  it('shows the cached deck before any response', async () => {
    const { api, relaunchApp } = await renderApp({ data: { deck } });
    api.requests.forEach(({ route }) => api.delayResponses(route));

    await relaunchApp();

    expect(screen.getByText('Matches Law')).toBeOnTheScreen();
  });

  it('replaces the cached deck with the current one', async () => {
    const { api, relaunchApp } = await renderApp({ data: { deck } });
    api.data.deck = buildDeckWithReason('Matches Design');

    await relaunchApp();

    expect(screen.getByText('Matches Design')).toBeOnTheScreen();
  });

  it('shows the cached deck on a second offline launch', async () => {
    const { relaunchApp } = await renderApp({ data: { deck } });
    device.setOnline(false);

    await relaunchApp();
    await relaunchApp();

    expect(screen.getByText('Matches Law')).toBeOnTheScreen();
  });
});

it('sends no request while idle', async () => {
  const { api } = await renderApp({ data: { deck } });
  api.requests.length = 0;

  await advanceTime(10 * 60_000);

  expect(api.requests).toEqual([]);
});

describe('corrupt stored state', () => {
  it.each(['{"data":"[{', 'null', '42', '{"_persist":"null"}'])(
    'opens Welcome when every entry is %s',
    async (value) => {
      const { relaunchApp } = await renderApp({ data: { deck } });
      device.setAppState('background');
      await flushUpdates();
      await AsyncStorage.multiSet(Object.keys(await readStoredEntries()).map((key) => [key, value]));

      await relaunchApp();

      expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    },
  );

  it.each([
    ['deck', { data: { cards: [null] } }],
    ['favourites', { data: 'text' }],
    ['applications', { data: [{}] }],
    ['profile', { data: 42 }],
    ['settings', { appearance: 'sepia' }],
    ['syncQueue', { changesByUserId: null }],
    ['syncQueue', { changesByUserId: { [USER_ID]: [null] } }],
    ['syncQueue', { changesByUserId: { [USER_ID]: [{ type: 'saveFavourite', favourite: null }] } }],
  ])('opens Deck when %s is %j', async (sliceName, state) => {
    await writeStoredSlice(sliceName, state);

    await renderApp({ data: { deck } });

    expect(screen.getByText('Matches Law')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
  });

  it('recovers from cached data that a screen cannot render', async () => {
    await writeStoredSlice('profile', { data: buildProfile() });
    await writeStoredSlice('deck', { data: { ...deck, cards: [{ ...deck.cards[0], reason: null }] } });
    await renderApp({ data: { deck } });

    await pressButton('Restart GradDeck');

    expect(await screen.findByText('Matches Law')).toBeOnTheScreen();
  });

  it('does not reopen the deep link whose screen failed', async () => {
    await renderApp({ data: { deck }, path: 'unlocks' });

    await pressButton('Restart GradDeck');

    expect(screen.getByText('Matches Law')).toBeOnTheScreen();
  });
});
