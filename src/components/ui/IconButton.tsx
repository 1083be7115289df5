import type { ReactElement } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  plain: 'textPrimary',
  raised: 'textPrimary',
  accent: 'onAccent',
  overlay: 'onMedia',
  field: 'textPrimary',
  fieldActive: 'accent',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `overlay` is for video and the camera; `field` and `fieldActive` match an adjacent SearchField. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = sizes.touchTarget,
  disabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size },
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </Touchable>
  );
}

const fieldShape = {
  width: sizes.control,
  height: sizes.control,
  borderRadius: radii.control,
  borderWidth: 1,
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  plain: {},
  raised: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  accent: { backgroundColor: colors.accent, boxShadow: shadows.raised },
  overlay: { backgroundColor: colors.mediaScrim },
  field: { ...fieldShape, borderColor: colors.divider, backgroundColor: colors.surface },
  fieldActive: { ...fieldShape, borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.4 },
}));
