import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

interface ChipGroupProps {
  /** The accessible name. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** `scroll` is one edge-to-edge row that includes the screen gutter. */
  layout?: 'wrap' | 'scroll';
}

export function ChipGroup({
  label,
  role = 'group',
  layout = 'wrap',
  children,
}: PropsWithChildren<ChipGroupProps>): ReactElement {
  const chips = (
    <View role={role} aria-label={label} style={[styles.chips, styles[layout]]}>
      {children}
    </View>
  );

  if (layout === 'wrap') {
    return chips;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', columnGap: 6 },
  scroll: { columnGap: spacing.sm, paddingHorizontal: spacing.gutter },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
