import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';
import { Text } from './Text';

interface ProgressRingProps {
  /** The accessible name. */
  label: string;
  value: number;
  maximum: number;
  size?: number;
  thickness?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Shows "value/maximum" in its centre unless it has children, which must not be interactive. */
export function ProgressRing({
  label,
  value,
  maximum,
  size = 54,
  thickness = 5,
  color = 'accent',
  trackColor = 'divider',
  children,
}: PropsWithChildren<ProgressRingProps>): ReactElement {
  const { colors } = useTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={Math.round(value)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(1, value / maximum), circumference]}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <Text variant="badge" maxFontScale={1}>
          {value}/{maximum}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
