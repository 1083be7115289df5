import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
  size?: 'regular' | 'small';
  isSubmitting?: boolean;
}

/** An action shown as coloured text, without horizontal padding, so that it aligns with the text around it. */
export function TextLink({
  label,
  icon,
  color = 'accent',
  size = 'regular',
  isSubmitting = false,
  disabled,
  style,
  ...touchableProps
}: TextLinkProps): ReactElement {
  const foreground = disabled ? 'textSecondary' : color;

  return (
    <Touchable
      aria-busy={isSubmitting}
      disabled={disabled || isSubmitting}
      style={[styles.link, style]}
      {...touchableProps}
    >
      {isSubmitting && <Spinner color={foreground} />}
      {icon && !isSubmitting && (
        <Icon isInline name={icon} size={size === 'small' ? 16 : 18} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
