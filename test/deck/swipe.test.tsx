import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFavourite, buildProblem, device, flushUpdates, openTab, pressButton } from '../support';
import { dragAndRelease, dragTopCard, swipeTopCard } from '../support/cardStack';
import { getCardStates, renderJobDeck } from './support';

const LIMIT_MESSAGE = 'You’ve saved 500 jobs. Remove some to save more.';

test('acceptance 5: a right swipe marks the card saved and lists its job in Saved', async () => {
  const { api } = await renderJobDeck(2);

  await swipeTopCard('right');
  await openTab('Saved');

  expect(getCardStates(api)).toEqual(['saved', 'pending']);
  expect(screen.getByRole('button', { name: 'Remove Job 1 from Saved' })).toBeOnTheScreen();
});

test('a left swipe dismisses the card and shows the next one', async () => {
  const { api } = await renderJobDeck(2);

  await swipeTopCard('left');

  expect(getCardStates(api)).toEqual(['dismissed', 'pending']);
  expect(screen.getByText('Job 2')).toBeOnTheScreen();
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test.each([
  { name: 'a short drag', translationX: 60, velocityX: 0, expectedState: 'pending' },
  { name: 'a short flick', translationX: 40, velocityX: 1200, expectedState: 'saved' },
  { name: 'a long drag flicked back', translationX: 130, velocityX: -3000, expectedState: 'pending' },
])('$name leaves the card $expectedState', async ({ translationX, velocityX, expectedState }) => {
  const { api } = await renderJobDeck(1);

  await dragTopCard({ translationX, velocityX });

  expect(getCardStates(api)).toEqual([expectedState]);
});

test('one haptic marks the swipe threshold', async () => {
  const { services } = await renderJobDeck(1);

  await dragTopCard({ translationX: 60 });
  expect(services.haptics.playSelection).not.toHaveBeenCalled();
  await dragTopCard({ translationX: 200 });

  expect(services.haptics.playSelection).toHaveBeenCalledTimes(1);
});

test('presses that arrive before one render each act on the result of the previous press', async () => {
  const { api } = await renderJobDeck(6);
  await pressButton('Skip');
  const buttons = ['Save', 'Skip', 'Skip', 'Undo last swipe', 'Save'].map((name) =>
    screen.getByRole('button', { name }),
  );

  act(() => buttons.forEach((button) => fireEvent.press(button)));
  await flushUpdates();

  expect(getCardStates(api)).toEqual(['dismissed', 'saved', 'dismissed', 'saved', 'pending', 'pending']);
  expect(screen.getByText('Job 5')).toBeOnTheScreen();
});

test('a card that a drag and a button swipe together is swiped once', async () => {
  const { api } = await renderJobDeck(2);
  const skipButton = screen.getByRole('button', { name: 'Skip' });

  const release = dragAndRelease(`card-drag-${api.data.deck.cards[0].id}`, { translationX: 200 });
  fireEvent.press(skipButton);
  await release;

  expect(getCardStates(api)).toEqual(['dismissed', 'pending']);
  expect(api.getRequests('POST /deck/{id}/state')).toHaveLength(1);
});

test.each([
  ['save', 'saved'],
  ['skip', 'dismissed'],
])('the %s accessibility action marks the card %s', async (actionName, expectedState) => {
  const { api } = await renderJobDeck(1);

  fireEvent(screen.getByTestId('top-card'), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();

  expect(getCardStates(api)).toEqual([expectedState]);
});

test('Undo is disabled before the first swipe', async () => {
  await renderJobDeck(1);

  expect(screen.getByRole('button', { name: 'Undo last swipe' })).toBeDisabled();
});

test('Undo restores the card and reverses its save, also after a relaunch', async () => {
  const { api, relaunchApp } = await renderJobDeck(2);
  await swipeTopCard('right');
  await relaunchApp();

  await pressButton('Undo last swipe');

  expect(screen.getByText('Job 1')).toBeOnTheScreen();
  expect(api.data.favourites).toEqual([]);
});

test('Undo restores the latest swipe when a later position was swiped earlier', async () => {
  const { api, relaunchApp } = await renderJobDeck(3);
  api.data.deck.cards[1].state = 'dismissed';
  await relaunchApp();
  await pressButton('Skip');

  await pressButton('Undo last swipe');

  expect(getCardStates(api)).toEqual(['pending', 'dismissed', 'pending']);
});

test('a right swipe at 500 favourites shows the limit and keeps the card', async () => {
  const { api } = await renderJobDeck(2, { favourites: Array.from({ length: 500 }, () => buildFavourite()) });

  await swipeTopCard('right');

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Job 1')).toBeOnTheScreen();
  expect(api.getRequests('POST /deck/{id}/state')).toEqual([]);
});

test('a save that the server rejects returns the card to the stack', async () => {
  const { api } = await renderJobDeck(2);
  api.setHandler('POST /deck/{id}/state', () => buildProblem(409, 'favourite_limit_reached'));

  await swipeTopCard('right');

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Job 1')).toBeOnTheScreen();
});

test('swipes made offline reach the server on reconnection', async () => {
  const { api } = await renderJobDeck(3);
  device.setOnline(false);
  await pressButton('Save');
  await pressButton('Skip');

  device.setOnline(true);
  await flushUpdates();

  expect(getCardStates(api)).toEqual(['saved', 'dismissed', 'pending']);
});
