import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { gradients, type GradientName } from '../../theme';

const CIRCLE_RADII = ['30%', '48%', '68%'];

interface GradientBackdropProps {
  gradient: GradientName;
  /** The centre of the circles, as a fraction of the width. */
  focusX?: number;
  /** The centre of the circles, as a fraction of the height. */
  focusY?: number;
}

/** Fills its parent with a gradient and concentric circles. */
export function GradientBackdrop({
  gradient,
  focusX = 0.5,
  focusY = 0.55,
}: GradientBackdropProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%">
          {CIRCLE_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={`${focusX * 100}%`}
              cy={`${focusY * 100}%`}
              r={radius}
              fill={colors.onMediaFaint}
            />
          ))}
        </Svg>
      </LinearGradient>
    </View>
  );
}
