import type { ReactElement } from 'react';

import type { DailyDeck } from '../../hooks/useDailyDeck';
import { useImagePrefetch } from '../../hooks/useImagePrefetch';
import { QueryView } from '../query';
import { getAlternatingGradients } from '../ui';
import { CardStack } from './CardStack';
import { CardStackSkeleton } from './CardStackSkeleton';
import { ContentCard } from './ContentCard';
import { DeckEndState } from './DeckEndState';

interface DeckStackProps {
  deck: DailyDeck;
  onOpenFeed: () => void;
}

export function DeckStack({ deck, onOpenFeed }: DeckStackProps): ReactElement {
  const { query, cards, swipeCard, undoSwipe, openCard } = deck;
  const gradientsByItem = getAlternatingGradients(cards);
  useImagePrefetch(query.data?.items);

  return (
    <QueryView
      query={query}
      contentName="your deck"
      skeleton={<CardStackSkeleton label="Loading your deck" />}
    >
      {({ items, swipes }) => (
        <CardStack
          items={items}
          swipes={swipes}
          keyExtractor={(card) => card.id}
          renderCard={(card) => (
            <ContentCard content={card} reason={card.reason} gradient={gradientsByItem.get(card)} />
          )}
          endState={<DeckEndState swipes={swipes} onUndo={undoSwipe} onOpenFeed={onOpenFeed} />}
          onSwipe={swipeCard}
          onUndo={undoSwipe}
          onOpen={(card) => openCard(card, gradientsByItem.get(card))}
        />
      )}
    </QueryView>
  );
}
