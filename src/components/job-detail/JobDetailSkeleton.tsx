import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, scrollContentStyle } from '../../theme';
import { ParagraphSkeleton } from '../insights/ParagraphSkeleton';
import { Card, Skeleton, SkeletonGroup } from '../ui';

/** The first-load state of a deep link, which has no summary. */
export function JobDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the job" style={[scrollContentStyle, styles.page]}>
      <Skeleton height={120} radius={radii.card} />
      <Skeleton width="86%" height={24} />
      <Skeleton width="44%" height={16} />
      <Skeleton height={124} radius={radii.card} />
      <Card>
        <Skeleton width="40%" height={16} />
        <ParagraphSkeleton />
        <ParagraphSkeleton />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
});
