import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { type CardStackOptions, type SwipeDirection, useCardStack } from '../../hooks/useCardStack';
import { CardStackButtons } from './CardStackButtons';
import { CardStackLayout } from './CardStackLayout';
import { SwipeCard } from './SwipeCard';

const MOUNTED_ITEM_COUNT = 4;
/** Cards further back show only their lower edge. */
const CONTENT_ITEM_COUNT = 2;
/** Swiped cards stay mounted under the same key, so they finish their exit and Undo can reverse it. */
const MOUNTED_SWIPE_COUNT = 2;

interface CardStackProps<Item> extends CardStackOptions<Item> {
  renderCard: (item: Item) => ReactElement;
  /** Fills the stack's space, buttons included, when `items` is empty. */
  endState: ReactElement;
  onOpen: (item: Item) => void;
}

/** Swipeable cards above Skip, Undo and Save buttons. It fills its parent and includes the screen gutter. */
export function CardStack<Item>({
  renderCard,
  endState,
  onOpen,
  ...options
}: CardStackProps<Item>): ReactElement {
  const { items, swipes, keyExtractor } = options;
  const { haptics } = useServices();
  const { swipeCard, undoSwipe } = useCardStack(options);
  const topCardProgress = useSharedValue(0);
  const isFinished = items.length === 0;

  const cardsBackToFront: { item: Item; index: number; direction?: SwipeDirection }[] = [
    ...items
      .slice(0, MOUNTED_ITEM_COUNT)
      .map((item, index) => ({ item, index }))
      .reverse(),
    ...swipes
      .slice(-MOUNTED_SWIPE_COUNT)
      .map((swipe) => ({ ...swipe, index: 0 }))
      .reverse(),
  ];

  function swipeTopCard(direction: SwipeDirection): void {
    if (swipeCard(direction)) haptics.playSelection();
  }

  return (
    <View style={styles.container}>
      {isFinished && endState}
      <View aria-hidden={isFinished} style={[StyleSheet.absoluteFill, isFinished && styles.finished]}>
        <CardStackLayout
          renderButtons={(size) =>
            !isFinished && (
              <CardStackButtons
                size={size}
                canUndo={swipes.length > 0}
                onSwipe={swipeTopCard}
                onUndo={undoSwipe}
              />
            )
          }
        >
          {cardsBackToFront.map(({ item, index, direction }) => (
            <SwipeCard
              key={keyExtractor(item)}
              cardKey={keyExtractor(item)}
              index={index}
              exitDirection={direction}
              topCardProgress={topCardProgress}
              onSwipe={(swipeDirection) => swipeCard(swipeDirection, keyExtractor(item))}
              onOpen={() => onOpen(item)}
            >
              {index < CONTENT_ITEM_COUNT && renderCard(item)}
            </SwipeCard>
          ))}
        </CardStackLayout>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  finished: { pointerEvents: 'none' },
});
