import type { CardState, ContentItem, Deck, DeckCard, FeedItem } from '../../../src/services/api/types';
import { createId } from './ids';
import { buildJobItem } from './jobs';

// The Swedish locale writes YYYY-MM-DD.
const ISO_DATE_FORMAT = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/London' });

export function buildDeckCard(
  content: ContentItem = buildJobItem(),
  overrides: { id?: string; state?: CardState; reason?: string } = {},
): DeckCard {
  return {
    ...content,
    id: createId('card'),
    position: 0,
    state: 'pending',
    reason: 'Matches Finance',
    ...overrides,
  };
}

/** Today's deck in the default time zone, with `cards` in the given order. */
export function buildDeck(cards: DeckCard[] = [], overrides: Partial<Deck> = {}): Deck {
  return {
    date: ISO_DATE_FORMAT.format(Date.now()),
    cards: cards.map((card, position) => ({ ...card, position })),
    ...overrides,
  };
}

export function buildFeedItem(
  content: ContentItem = buildJobItem(),
  overrides: { score?: number; reason?: string } = {},
): FeedItem {
  return { ...content, score: 10, reason: 'Matches Finance', ...overrides };
}
