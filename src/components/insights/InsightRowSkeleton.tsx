import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';

const ROW_COUNT = 5;
const COVER_SIZE = 84;

interface InsightRowSkeletonProps {
  coverPosition?: 'start' | 'end' | 'none';
}

/** A list of placeholder cards. */
export function InsightRowSkeleton({ coverPosition = 'start' }: InsightRowSkeletonProps): ReactElement {
  const cover = <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.tile} />;

  return (
    <SkeletonGroup label="Loading insights" style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          {coverPosition === 'start' && cover}
          <View style={styles.text}>
            <Skeleton width="34%" />
            <Skeleton width="96%" height={16} />
            <Skeleton width="72%" height={16} />
            <Skeleton width="48%" height={12} />
          </View>
          {coverPosition === 'end' && cover}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
