import moment from 'moment';
import { useEffect, useMemo, useState } from 'react';

import type { DeckCard } from '../services/api/types';
import { useAppDispatch } from '../store/hooks';
import { isCardSwiped } from '../store/sync/applyChange';
import { saveCardState } from '../store/sync/syncThunks';
import type { GradientName } from '../theme';
import { isJobClosed } from '../utils/jobDeadline';
import type { QueryState } from './queryState';
import type { CardStackState, Swipe, SwipeDirection } from './useCardStack';
import { useDeck } from './useDeck';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { useOpenContentItem } from './useOpenContentItem';

const OUTDATED_DECK_RETRY_INTERVAL_MS = 60_000;

export interface DailyDeck {
  query: QueryState<CardStackState<DeckCard>>;
  /** Every card in position order, which a swipe does not change. */
  cards: DeckCard[];
  /** Returns false when a save is refused at a list's limit. */
  swipeCard: (card: DeckCard, direction: SwipeDirection) => boolean;
  undoSwipe: (swipe: Swipe<DeckCard>) => void;
  openCard: (card: DeckCard, gradient?: GradientName) => void;
}

/** Cards that are not in `swipedCardIds` were swiped earlier or on another device, and keep position order. */
function buildStackState(cards: DeckCard[], swipedCardIds: string[], now: number): CardStackState<DeckCard> {
  const isClosed = (card: DeckCard): boolean => card.itemType === 'job' && isJobClosed(card.item, now);
  return {
    items: cards.filter((card) => !isCardSwiped(card) && !isClosed(card)),
    swipes: cards
      .filter(isCardSwiped)
      .sort((first, second) => swipedCardIds.lastIndexOf(first.id) - swipedCardIds.lastIndexOf(second.id))
      .map((card) => ({ item: card, direction: card.state === 'saved' ? 'right' : 'left' })),
  };
}

/** The deck as a card stack. It loads the new deck when the local date changes. */
export function useDailyDeck(): DailyDeck {
  const dispatch = useAppDispatch();
  const openContentItem = useOpenContentItem();
  const { data: deck, error, isFetching, refetch } = useDeck();
  const isOnline = useIsOnline();
  const now = useNow();
  const [swipedCardIds, setSwipedCardIds] = useState<string[]>([]);
  const stackState = useMemo(
    () => deck && buildStackState(deck.cards, swipedCardIds, now),
    [deck, swipedCardIds, now],
  );
  const outdatedDate = deck && moment(now).isAfter(deck.date, 'day') ? deck.date : undefined;
  const [refetchedDate, setRefetchedDate] = useState<string>();
  // Only the first request hides a finished deck: a device whose date is ahead retries all day.
  const isFirstRefetch = isFetching && outdatedDate !== undefined && outdatedDate !== refetchedDate;
  const isAwaitingNewDeck = isFirstRefetch && stackState?.items.length === 0;

  useEffect(() => {
    if (outdatedDate === undefined || !isOnline) return undefined;
    void refetch().then(() => setRefetchedDate(outdatedDate));
    // The server's clock can reach midnight after the device's.
    const interval = setInterval(refetch, OUTDATED_DECK_RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [outdatedDate, isOnline, refetch]);

  return {
    query: { data: isAwaitingNewDeck ? undefined : stackState, error, isFetching, refetch },
    cards: deck?.cards ?? [],
    swipeCard(card, direction) {
      const isQueued = dispatch(saveCardState(card.id, direction === 'right' ? 'saved' : 'dismissed'));
      if (isQueued) setSwipedCardIds((cardIds) => [...cardIds, card.id]);
      return isQueued;
    },
    undoSwipe: ({ item: card }) => void dispatch(saveCardState(card.id, 'pending')),
    openCard(card, gradient) {
      if (card.state === 'pending') dispatch(saveCardState(card.id, 'opened'));
      openContentItem(card, { gradient });
    },
  };
}
