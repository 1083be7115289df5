import { useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A right swipe saves, and a left swipe skips. */
export type SwipeDirection = 'left' | 'right';

export interface Swipe<Item> {
  item: Item;
  direction: SwipeDirection;
}

export interface CardStackState<Item> {
  /** The items that are not swiped yet, top card first. */
  items: Item[];
  /** The swipes that can be undone, oldest first. */
  swipes: Swipe<Item>[];
}

export interface CardStackOptions<Item> extends CardStackState<Item> {
  keyExtractor: (item: Item) => string;
  /** Moves `item` from `items` to `swipes`, or returns false to keep its card. */
  onSwipe: (item: Item, direction: SwipeDirection) => boolean;
  /** Moves the item of `swipe` back to `items`. */
  onUndo: (swipe: Swipe<Item>) => void;
}

interface CardStackActions {
  /** Swipes the card with `key`, or else the top card. Returns false when nothing was swiped. */
  swipeCard: (direction: SwipeDirection, key?: string) => boolean;
  undoSwipe: () => void;
}

export function useCardStack<Item>(options: CardStackOptions<Item>): CardStackActions {
  const { keyExtractor, onSwipe, onUndo } = options;

  // Several presses can arrive before the next render, and each must act on the result of the previous one.
  const latestState = useRef<CardStackState<Item>>(options);
  useLayoutEffect(() => {
    latestState.current = options;
  });

  function swipeCard(direction: SwipeDirection, key?: string): boolean {
    const { items, swipes } = latestState.current;
    const item = items.find((candidate) => key === undefined || keyExtractor(candidate) === key);
    if (item === undefined || !onSwipe(item, direction)) return false;

    latestState.current = {
      items: items.filter((other) => other !== item),
      swipes: [...swipes, { item, direction }],
    };
    AccessibilityInfo.announceForAccessibility(direction === 'right' ? 'Saved' : 'Skipped');
    return true;
  }

  function undoSwipe(): void {
    const { items, swipes } = latestState.current;
    const swipe = swipes.at(-1);
    if (!swipe) return;

    onUndo(swipe);
    latestState.current = { items: [swipe.item, ...items], swipes: swipes.slice(0, -1) };
    AccessibilityInfo.announceForAccessibility('Card restored');
  }

  return { swipeCard, undoSwipe };
}
