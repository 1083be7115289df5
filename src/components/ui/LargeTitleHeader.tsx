import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { Text } from './Text';

interface LargeTitleHeaderProps {
  title: string;
  /** One line above the title, such as a greeting. */
  overline?: string;
  accessory?: ReactNode;
  /** Controls below the title, such as a SearchField and a SegmentedControl. */
  children?: ReactNode;
}

export function LargeTitleHeader({
  title,
  overline,
  accessory,
  children,
}: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {overline !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
