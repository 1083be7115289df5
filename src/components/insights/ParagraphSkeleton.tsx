import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton } from '../ui';

const LINE_WIDTHS = ['100%', '94%', '98%', '90%', '56%'] as const;

export function ParagraphSkeleton(): ReactElement {
  return (
    <View style={styles.paragraph}>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: spacing.md, paddingVertical: spacing.md },
});
