import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildDeck,
  buildDeckCard,
  buildJobItem,
  flushUpdates,
  renderApp,
  type FakeApi,
  type ServerData,
} from '../support';

/** A deck of jobs titled "Job 1", "Job 2" and so on. */
export function buildJobDeck(cardCount: number) {
  return buildDeck(
    Array.from({ length: cardCount }, (_, index) =>
      buildDeckCard(buildJobItem({ title: `Job ${index + 1}` })),
    ),
  );
}

export function renderJobDeck(cardCount: number, data: Partial<ServerData> = {}) {
  return renderApp({ data: { deck: buildJobDeck(cardCount), ...data } });
}

export function getCardStates(api: FakeApi) {
  return api.data.deck.cards.map(({ state }) => state);
}

export async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

/** Needs fake timers. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}
