import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../context/ServicesContext';
import { DRAG_ACTIVATION_DISTANCE, getSwipeDirection, SWIPE_THRESHOLD } from '../utils/swipeGesture';
import type { SwipeDirection } from './useCardStack';

/** In window widths. A tilted card needs more than one to clear the screen. */
const EXIT_OFFSETS = { left: -1.4, right: 1.4 };
const EXIT_SPRING = { mass: 1, stiffness: 90, damping: 14, overshootClamping: true };
const RETURN_SPRING = { mass: 1, stiffness: 260, damping: 26 };

interface CardDragOptions {
  isEnabled: boolean;
  /** Set once the card is swiped. Clearing it brings the card back. */
  exitDirection?: SwipeDirection;
  /** Returns false to refuse the swipe, which springs the card back. */
  onSwipe: (direction: SwipeDirection) => boolean;
}

interface CardDrag {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

/** Moves one card on the UI thread: with the finger, off the screen, and back to the stack. */
export function useCardDrag({ isEnabled, exitDirection, onSwipe }: CardDragOptions): CardDrag {
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const targetX = exitDirection ? EXIT_OFFSETS[exitDirection] * width : 0;
  const restingX = useSharedValue(targetX);
  const offsetX = useSharedValue(targetX);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    restingX.set(targetX);
    offsetX.set(withSpring(targetX, targetX === 0 ? RETURN_SPRING : EXIT_SPRING));
    if (targetX === 0) offsetY.set(withSpring(0, RETURN_SPRING));
  }, [offsetX, offsetY, restingX, targetX]);

  // restingX is off the screen when a button swiped the card during the drag.
  const cancelDrag = (): void => {
    'worklet';
    offsetX.set(withSpring(restingX.get(), RETURN_SPRING));
    offsetY.set(withSpring(0, RETURN_SPRING));
  };
  const commitSwipe = (direction: SwipeDirection): void => {
    if (!onSwipe(direction)) cancelDrag();
  };
  const playThresholdHaptic = (): void => haptics.playSelection();

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX, translationY }) => {
      const wasBelowThreshold = Math.abs(offsetX.get()) < SWIPE_THRESHOLD;
      if (wasBelowThreshold && Math.abs(translationX) >= SWIPE_THRESHOLD) scheduleOnRN(playThresholdHaptic);
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd((event, isReleased) => {
      const direction = isReleased ? getSwipeDirection(event) : undefined;
      if (direction) {
        offsetX.set(
          withSpring(EXIT_OFFSETS[direction] * width, { ...EXIT_SPRING, velocity: event.velocityX }),
        );
        scheduleOnRN(commitSwipe, direction);
      } else {
        cancelDrag();
      }
    });

  return { gesture, offsetX, offsetY };
}
