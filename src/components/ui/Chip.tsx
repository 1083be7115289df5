import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ACCESSORY_ICONS = { remove: 'close', dropdown: 'chevron-down' } satisfies Record<string, IconName>;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** `checkbox` and `radio` report `isSelected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
  /** With `remove`, the accessible name is "Remove <label>". */
  accessory?: keyof typeof ACCESSORY_ICONS;
}

export function Chip({
  label,
  icon,
  accessory,
  isSelected = accessory === 'remove',
  role = 'button',
  disabled,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? 'onAccent' : 'textPrimary';

  return (
    <Touchable
      role={role}
      aria-label={accessory === 'remove' ? `Remove ${label}` : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon isInline name={icon} size={15} color={foreground} />}
        <Text variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
        {accessory && <Icon isInline name={ACCESSORY_ICONS[accessory]} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The vertical padding is part of the touch target and separates wrapped rows.
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
