import type { Deck } from '../services/api/types';
import { useGetDeckQuery } from '../store/api/deckEndpoints';
import { selectDeck } from '../store/sync/selectors';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

export function useDeck(): QueryState<Deck> {
  return useCachedQuery(useGetDeckQuery(), selectDeck);
}
