import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { RowLabel, type RowLabelProps } from '../ui/RowLabel';

/** A row that explains something and has no action. */
export function InfoRow(labelProps: RowLabelProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowLabel {...labelProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
