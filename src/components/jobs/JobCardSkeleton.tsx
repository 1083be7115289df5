import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Divider, Skeleton, SkeletonGroup } from '../ui';

/** The first-load state of a list of JobCards. */
export function JobCardSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup label="Loading jobs" style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.header}>
            <Skeleton width={48} height={48} radius={radii.tile} />
            <View style={styles.titles}>
              <Skeleton width="82%" height={16} />
              <Skeleton width="52%" height={12} />
            </View>
          </View>
          <View style={styles.badges}>
            <Skeleton width={100} height={26} />
            <Skeleton width={64} height={26} />
          </View>
          <Divider />
          <Skeleton width="40%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', gap: spacing.sm },
});
