import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Set to `false` along the edge of an image or a header. */
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  progress,
  height = 6,
  color = 'accent',
  trackColor = 'divider',
  isRounded = true,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <Bar
        animated={false}
        progress={progress}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={isRounded ? height / 2 : 0}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
    </View>
  );
}
