import type { ReactElement } from 'react';

import type { Swipe } from '../../hooks/useCardStack';
import type { DeckCard } from '../../services/api/types';
import { FeedRow } from '../feed/FeedRow';
import { ContentScrollView, EmptyState, SectionHeading, TextLink } from '../ui';

interface DeckEndStateProps {
  swipes: Swipe<DeckCard>[];
  onUndo: (swipe: Swipe<DeckCard>) => void;
  onOpenFeed: () => void;
}

function formatSummary(savedCount: number): string {
  if (savedCount === 0) return 'Nothing caught your eye this time.';
  return savedCount === 1 ? 'You saved 1 card.' : `You saved ${savedCount} cards.`;
}

/** Replaces the stack after its last card, or when the deck has no cards. */
export function DeckEndState({ swipes, onUndo, onOpenFeed }: DeckEndStateProps): ReactElement {
  const lastSwipe = swipes.at(-1);
  const savedCards = swipes.filter(({ direction }) => direction === 'right').map(({ item }) => item);
  const feedAction = { label: 'Browse the Feed', onPress: onOpenFeed };

  return (
    <ContentScrollView>
      {lastSwipe ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="You're done for today"
          message={`${formatSummary(savedCards.length)}\nA new deck arrives every morning.`}
          action={feedAction}
        >
          <TextLink label="Undo last swipe" icon="arrow-undo" onPress={() => onUndo(lastSwipe)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="albums"
          title="No cards today"
          message="Nothing new matches your profile yet, so check back tomorrow."
          action={feedAction}
        />
      )}
      {savedCards.length > 0 && <SectionHeading title="Saved from this deck" />}
      {savedCards.map((card) => (
        <FeedRow key={card.id} content={card} />
      ))}
    </ContentScrollView>
  );
}
