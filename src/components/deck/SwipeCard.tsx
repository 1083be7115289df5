import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withSpring,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../context/ThemeContext';
import { useCardDrag } from '../../hooks/useCardDrag';
import type { SwipeDirection } from '../../hooks/useCardStack';
import { radii, spacing } from '../../theme';
import { DRAG_ACTIVATION_DISTANCE, SWIPE_THRESHOLD } from '../../utils/swipeGesture';
import { SwipeLabel } from './SwipeLabel';

/** How far each card shows below the one in front of it. */
export const CARD_DEPTH_OFFSET = spacing.sm;
const DEPTH_SCALE_STEP = 0.08;
const DEPTH_SPRING = { mass: 1, stiffness: 400, damping: 40 };
const TILT_DEGREES_PER_POINT = 0.05;

const ACCESSIBILITY_ACTIONS = [
  { name: 'save', label: 'Save' },
  { name: 'skip', label: 'Skip' },
];

interface SwipeCardProps {
  cardKey: string;
  /** 0 for the top card and for swiped cards. */
  index: number;
  exitDirection?: SwipeDirection;
  /** From 0 to 1, how far the top card has moved away. The top card writes it; the others scale up by it. */
  topCardProgress: SharedValue<number>;
  onSwipe: (direction: SwipeDirection) => boolean;
  onOpen: () => void;
}

export function SwipeCard({
  cardKey,
  index,
  exitDirection,
  topCardProgress,
  onSwipe,
  onOpen,
  children,
}: PropsWithChildren<SwipeCardProps>): ReactElement {
  const styles = useStyles();
  const isTop = index === 0 && !exitDirection;
  const tiltPerPoint = useReducedMotion() ? 0 : TILT_DEGREES_PER_POINT;
  const { gesture, offsetX, offsetY } = useCardDrag({ isEnabled: isTop, exitDirection, onSwipe });

  useAnimatedReaction(
    () => Math.min(1, Math.abs(offsetX.get()) / (2 * SWIPE_THRESHOLD)),
    (progress) => {
      if (isTop) topCardProgress.set(progress);
    },
  );
  const depth = useDerivedValue(() => withSpring(Math.max(0, index - topCardProgress.get()), DEPTH_SPRING));
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(depth.get(), [1, 2, 3], [1, 0.6, 0], 'clamp'),
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() + depth.get() * CARD_DEPTH_OFFSET },
      { rotate: `${offsetX.get() * tiltPerPoint}deg` },
      { scale: 1 - depth.get() * DEPTH_SCALE_STEP },
    ],
  }));

  function openUnlessDragged(): void {
    if (Math.abs(offsetX.get()) < DRAG_ACTIVATION_DISTANCE) onOpen();
  }

  return (
    <GestureDetector gesture={gesture.withTestId(`card-drag-${cardKey}`)} touchAction="pan-y">
      <Animated.View
        testID={`swipe-card-${cardKey}`}
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, styles.card, !isTop && styles.inactive, motionStyle]}
      >
        <Pressable
          role="button"
          testID={isTop ? 'top-card' : undefined}
          disabled={!isTop}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSwipe(nativeEvent.actionName === 'save' ? 'right' : 'left')
          }
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
          onPress={openUnlessDragged}
        >
          {children}
        </Pressable>
        <SwipeLabel direction="right" offsetX={offsetX} />
        <SwipeLabel direction="left" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    transformOrigin: 'bottom',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `${shadows.control}, ${shadows.card}`,
  },
  inactive: { pointerEvents: 'none' },
  content: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  // Every drag starts with a press, so the usual pressed opacity would flash.
  pressed: { backgroundColor: colors.background },
}));
