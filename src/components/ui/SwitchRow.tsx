import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is one switch, for touch and for screen readers. */
export function SwitchRow({ value, disabled, onValueChange, ...labelProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      disabled={disabled}
      style={styles.row}
      onPress={() => onValueChange(!value)}
    >
      <RowLabel {...labelProps} />
      <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabledTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.controlOutline,
  },
  checkedTrack: { backgroundColor: colors.accent },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onMedia,
    boxShadow: shadows.control,
  },
}));
