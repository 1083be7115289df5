import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { advanceTime, buildFavourite, pressButton } from '../support';
import { swipeTopCard } from '../support/cardStack';
import { renderJobDeck } from './support';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const SETTLING_DURATION_MS = 3000;
const HIDDEN_ELEMENTS = { includeHiddenElements: true };

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function getCardView(card: { id: string }) {
  return screen.getByTestId(`swipe-card-${card.id}`, HIDDEN_ELEMENTS);
}

function getTransform(card: { id: string }) {
  return Object.assign({}, ...(getAnimatedStyle(getCardView(card)).transform as object[]));
}

function getLabelOpacity(card: { id: string }, direction: 'left' | 'right') {
  return getAnimatedStyle(within(getCardView(card)).getByTestId(`swipe-label-${direction}`, HIDDEN_ELEMENTS))
    .opacity;
}

/** fireGestureHandler always ends its gesture, so this calls the update handler alone. */
async function dragWithoutRelease(card: { id: string }, translationX: number) {
  const { handlers } = getByGestureTestId(`card-drag-${card.id}`);
  Reflect.apply(handlers.onUpdate!, undefined, [{ translationX, translationY: 12 }]);
  await advanceTime(SETTLING_DURATION_MS);
}

test('a dragged card follows the finger and tilts', async () => {
  const [card] = (await renderJobDeck(1)).api.data.deck.cards;

  await dragWithoutRelease(card, 80);

  expect(getTransform(card)).toMatchObject({ translateX: 80, translateY: 12, rotate: '4deg' });
});

test('with reduced motion, a dragged card does not tilt', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const [card] = (await renderJobDeck(1)).api.data.deck.cards;

  await dragWithoutRelease(card, 80);

  expect(getTransform(card)).toMatchObject({ translateX: 80, rotate: '0deg' });
});

test('only the label of the drag direction fades in', async () => {
  const [card] = (await renderJobDeck(1)).api.data.deck.cards;

  await dragWithoutRelease(card, -48);

  expect([getLabelOpacity(card, 'left'), getLabelOpacity(card, 'right')]).toEqual([0.5, 0]);
});

test('the next card scales up as the top card moves away', async () => {
  const [topCard, nextCard] = (await renderJobDeck(2)).api.data.deck.cards;
  expect(getTransform(nextCard).scale).toBeCloseTo(0.92);

  await dragWithoutRelease(topCard, 250);

  expect(getTransform(nextCard).scale).toBeCloseTo(1);
});

test('a swiped card leaves the screen without remounting itself or the next card', async () => {
  const { cards } = (await renderJobDeck(2)).api.data.deck;
  const [topView, nextView] = cards.map(getCardView);

  await pressButton('Save');
  await advanceTime(SETTLING_DURATION_MS);

  expect(getTransform(cards[0]).translateX).toBeGreaterThan(Dimensions.get('window').width);
  expect(topView).toBeOnTheScreen();
  expect(nextView).toBeOnTheScreen();
});

test('Undo returns both cards to their first positions', async () => {
  const [topCard, nextCard] = (await renderJobDeck(2)).api.data.deck.cards;
  await pressButton('Skip');
  await advanceTime(SETTLING_DURATION_MS);

  await pressButton('Undo last swipe');
  await advanceTime(SETTLING_DURATION_MS);

  expect(getTransform(topCard).translateX).toBe(0);
  expect(getTransform(nextCard).scale).toBeCloseTo(0.92);
});

test('a refused save springs the card back', async () => {
  const favourites = Array.from({ length: 500 }, () => buildFavourite());
  const [card] = (await renderJobDeck(1, { favourites })).api.data.deck.cards;

  await swipeTopCard('right');
  await advanceTime(50);
  expect(getTransform(card).translateX).toBeGreaterThan(0);
  await advanceTime(SETTLING_DURATION_MS);

  expect(getTransform(card).translateX).toBe(0);
});
