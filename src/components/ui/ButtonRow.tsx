import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** A secondary button, then a wider primary button. They wrap when enlarged text does not fit. */
export function ButtonRow({
  children: [secondaryButton, primaryButton],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.secondary}>{secondaryButton}</View>
      <View style={styles.primary}>{primaryButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 8, maxWidth: '100%' },
});
