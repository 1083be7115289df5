import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';

interface SpinnerProps {
  /** The accessible name. Omit it inside a control that already sets `aria-busy`. */
  label?: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'accent' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  const hasLabel = label !== undefined;

  return (
    // Unlike View, the native ActivityIndicator ignores `aria-*` props.
    <View accessible={hasLabel} role="progressbar" aria-hidden={!hasLabel} aria-label={label}>
      <View aria-hidden>
        <ActivityIndicator color={colors[color]} />
      </View>
    </View>
  );
}
