import { Fragment, type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { DRAG_ACTIVATION_DISTANCE, getSwipeDirection } from '../../utils/swipeGesture';
import { Icon, Text } from '../ui';

const SLIDE_TIMING = { duration: 160 };
const COLLAPSE_TIMING = { duration: 260 };

interface SwipeToRemoveProps {
  /** The gesture's test ID. */
  testID: string;
  /** Must unmount the row. */
  onRemove: () => void;
}

/** A left swipe slides the row away and collapses it. The row needs its own button for screen readers. */
export function SwipeToRemove({
  testID,
  onRemove,
  children,
}: PropsWithChildren<SwipeToRemoveProps>): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [isRemoving, setIsRemoving] = useState(false);
  const rowHeight = useSharedValue(0);
  const offsetX = useSharedValue(0);
  const collapseProgress = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-DRAG_ACTIVATION_DISTANCE)
    .failOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd((event, isReleased) => {
      const isSwiped = isReleased && getSwipeDirection(event) === 'left';
      offsetX.set(withTiming(isSwiped ? -width : 0, SLIDE_TIMING));
      if (!isSwiped) return;
      scheduleOnRN(setIsRemoving, true);
      collapseProgress.set(
        withTiming(1, COLLAPSE_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(onRemove);
        }),
      );
    });

  const collapseStyle = useAnimatedStyle(() => ({ marginBottom: -rowHeight.get() * collapseProgress.get() }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: offsetX.get() < 0 ? 1 - collapseProgress.get() : 0,
  }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <Animated.View
      style={collapseStyle}
      onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.action, actionStyle]}>
        <Icon name="trash-outline" color="onAccent" />
        <Text variant="captionStrong" color="onAccent">
          Remove
        </Text>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          {/* The new key discards the press that began the drag, so its release cannot open the row. */}
          <Fragment key={String(isRemoving)}>{children}</Fragment>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
