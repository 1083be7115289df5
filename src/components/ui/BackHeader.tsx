import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface BackHeaderProps {
  title?: string;
  variant?: keyof typeof BACK_BUTTONS;
  /** IconButtons at the trailing edge. */
  accessory?: ReactNode;
  onBack: () => void;
}

export function BackHeader({ title, variant = 'back', accessory, onBack }: BackHeaderProps): ReactElement {
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        <IconButton {...BACK_BUTTONS[variant]} onPress={() => onBack()} />
        <View style={styles.title}>
          {title !== undefined && (
            <Text role="heading" variant="subheading" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {accessory}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.md },
});
