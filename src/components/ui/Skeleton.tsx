import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape inside a SkeletonGroup. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.badge,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();

  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]} />;
}

interface SkeletonGroupProps {
  /** The accessible name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its children together and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({
  label = 'Loading',
  style,
  children,
}: PropsWithChildren<SkeletonGroupProps>): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} aria-busy style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
