import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface MenuRowProps extends RowLabelProps {
  /** Non-interactive content before the trailing icon, such as a Badge. */
  accessory?: ReactNode;
  /** Use `null` for a row that performs an action instead of opening a screen. */
  trailingIcon?: IconName | null;
  isSubmitting?: boolean;
  onPress: () => void;
}

export function MenuRow({
  accessory,
  trailingIcon = 'chevron-forward',
  isSubmitting = false,
  onPress,
  ...labelProps
}: MenuRowProps): ReactElement {
  return (
    <Touchable aria-busy={isSubmitting} disabled={isSubmitting} style={styles.row} onPress={onPress}>
      <RowLabel {...labelProps} accessory={accessory} />
      {isSubmitting && <Spinner />}
      {trailingIcon && !isSubmitting && <Icon name={trailingIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
