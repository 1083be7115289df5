import type { ReactElement } from 'react';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../../context/ThemeContext';
import type { SwipeDirection } from '../../hooks/useCardStack';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { SWIPE_THRESHOLD } from '../../utils/swipeGesture';
import { Icon, Text } from '../ui';

const LABELS = {
  left: { text: 'Skip', icon: 'close', color: 'textPrimary', sign: -1 },
  right: { text: 'Save', icon: 'heart', color: 'danger', sign: 1 },
} as const;

interface SwipeLabelProps {
  direction: SwipeDirection;
  offsetX: SharedValue<number>;
}

/** Fades in as its card moves in `direction`, and is opaque from the swipe threshold. */
export function SwipeLabel({ direction, offsetX }: SwipeLabelProps): ReactElement {
  const styles = useStyles();
  const { text, icon, color, sign } = LABELS[direction];
  const fadeStyle = useAnimatedStyle(() => {
    const progress = clamp((sign * offsetX.get()) / SWIPE_THRESHOLD, 0, 1);
    return {
      opacity: progress,
      transform: [{ rotate: `${sign * -10}deg` }, { scale: 0.8 + 0.2 * progress }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID={`swipe-label-${direction}`}
      style={[styles.label, styles[direction], fadeStyle]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="heading" color={color} maxFontScale={COMPACT_MAX_FONT_SCALE}>
        {text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  label: {
    position: 'absolute',
    top: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  // Each label is on the trailing edge, which stays on the screen longest.
  left: { right: spacing.xl },
  right: { left: spacing.xl },
}));
