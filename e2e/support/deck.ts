import type { Page } from '@playwright/test';
import type { ContentItem, Deck, DeckCard } from '../../src/services/api/types';
import type { User } from './users';

export function getTopCard(page: Page) {
  return page.getByTestId('top-card');
}

export function getTitle({ item }: ContentItem) {
  return 'headline' in item ? item.headline : item.title;
}

export async function fetchCards(user: User) {
  return (await user.sendRequest<Deck>('GET', '/deck')).cards;
}

export async function dismissCards(user: User, cards: DeckCard[]) {
  for (const { id } of cards) await user.sendRequest('POST', `/deck/${id}/state`, { state: 'dismissed' });
}
