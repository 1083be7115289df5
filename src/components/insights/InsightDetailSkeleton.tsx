import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonGroup } from '../ui';
import { VIDEO_ASPECT_RATIO } from '../video/VideoPlayer';
import { ParagraphSkeleton } from './ParagraphSkeleton';

/** The first load of a deep link, which has no summary to show. */
export function InsightDetailSkeleton({ label }: { label: string }): ReactElement {
  return (
    <SkeletonGroup label={label} style={styles.group}>
      <Skeleton height="auto" radius={radii.sheet} style={styles.cover} />
      <Skeleton width="92%" height={26} />
      <Skeleton width="60%" height={26} />
      <Skeleton width="44%" />
      <ParagraphSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.gutter },
  cover: { aspectRatio: VIDEO_ASPECT_RATIO, marginBottom: spacing.sm },
});
