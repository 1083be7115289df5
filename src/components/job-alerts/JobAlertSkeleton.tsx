import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';

const TITLE_WIDTHS = ['60%', '75%', '45%'] as const;

export function JobAlertSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading alerts" style={styles.list}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.card}>
          <Skeleton width={44} height={44} radius={radii.tile} />
          <View style={styles.text}>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width="40%" height={12} />
            <Skeleton width={84} height={26} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
