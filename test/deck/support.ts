import { buildDeck, buildDeckCard, buildJobItem, type FakeApi, renderApp, type ServerData } from '../support';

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
