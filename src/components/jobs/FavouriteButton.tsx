import { type ReactElement, useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '../ui';

const PEAK_SCALE = 1.45;
const GROW_TIMING = { duration: 110 };
const RETURN_SPRING = { duration: 380, dampingRatio: 0.45 };

interface FavouriteButtonProps {
  /** The accessible name. */
  label: string;
  isFavourite: boolean;
  isMuted: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A heart that fills and bounces when `isFavourite` becomes true. */
export function FavouriteButton({
  label,
  isFavourite,
  isMuted,
  style,
  onPress,
}: FavouriteButtonProps): ReactElement {
  const wasFavourite = useRef(isFavourite);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isFavourite && !wasFavourite.current) {
      scale.set(withSequence(withTiming(PEAK_SCALE, GROW_TIMING), withSpring(1, RETURN_SPRING)));
    }
    wasFavourite.current = isFavourite;
  }, [isFavourite, scale]);

  return (
    <Animated.View testID="favourite-heart" style={[style, scaleStyle]}>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={label}
        color={isFavourite && !isMuted ? 'danger' : 'textSecondary'}
        size={48}
        onPress={() => onPress()}
      />
    </Animated.View>
  );
}
