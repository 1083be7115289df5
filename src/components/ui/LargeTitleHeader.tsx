import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FontScaleLimit } from './FontScaleLimit';
import { Text } from './Text';

// The title shares one line with the accessory on the smallest phone.
const MAX_TITLE_FONT_SCALE = 1.1;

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
    <FontScaleLimit>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            {overline !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {overline}
              </Text>
            )}
            <Text role="heading" variant="title" maxFontScale={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
          </View>
          {accessory}
        </View>
        {children}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
