import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';
import { VIDEO_ASPECT_RATIO } from '../video/VideoPlayer';
import { THUMBNAIL_SIZE } from './InterviewRow';

const ROW_COUNT = 4;

export function InterviewListSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading interviews" style={styles.list}>
      <Card hasPadding={false}>
        <Skeleton height="auto" radius={0} style={styles.cover} />
        <View style={styles.cardText}>
          <Skeleton width="40%" height={12} />
          <Skeleton width="78%" height={16} />
          <Skeleton width="56%" height={12} />
        </View>
      </Card>
      <Skeleton width="40%" height={16} style={styles.heading} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton {...THUMBNAIL_SIZE} radius={radii.tile} />
          <View style={styles.rowText}>
            <Skeleton width="92%" height={16} />
            <Skeleton width="60%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  cover: { aspectRatio: VIDEO_ASPECT_RATIO },
  cardText: { gap: spacing.sm, padding: spacing.lg },
  heading: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1, gap: spacing.sm },
});
