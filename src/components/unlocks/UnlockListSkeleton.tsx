import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';

const NAME_WIDTHS = ['65%', '45%', '75%', '55%'] as const;

export function UnlockListSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading unlocks" style={styles.list}>
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width={80} height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
