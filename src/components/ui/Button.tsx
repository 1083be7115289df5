import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing, tones, type ColorPair } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: tones.accent,
  neutral: { foreground: 'textPrimary', background: 'surfaceSubtle' },
  danger: { foreground: 'onAccent', background: 'danger' },
  dangerSecondary: tones.danger,
} satisfies Record<string, ColorPair>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isSubmitting?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isSubmitting = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = disabled ? tones.neutral : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isSubmitting}
      disabled={disabled || isSubmitting}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isSubmitting && <Spinner color={foreground} />}
      {icon && !isSubmitting && (
        <Icon isInline name={icon} size={size === 'small' ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'cardTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl, borderRadius: radii.control },
  small: { paddingHorizontal: spacing.md, borderRadius: radii.tile },
  label: { flexShrink: 1 },
});
