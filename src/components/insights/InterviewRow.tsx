import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useOpenContentItem } from '../../hooks/useOpenContentItem';
import type { InterviewItem } from '../../services/api/types';
import { radii, spacing } from '../../theme';
import { formatInsightDuration, getInsightSource } from '../../utils/insightFormatting';
import { Text, Touchable } from '../ui';
import { InsightCover } from './InsightCover';
import { WatchProgressBar } from './WatchProgressBar';

export const THUMBNAIL_SIZE = { width: 116, height: 76 };

export const InterviewRow = memo(function InterviewRow({
  insight,
}: {
  insight: InterviewItem;
}): ReactElement {
  const openContentItem = useOpenContentItem();
  const isNarrow = useIsNarrowLayout();
  const { item: interview } = insight;

  return (
    <Touchable style={isNarrow ? styles.column : styles.row} onPress={() => openContentItem(insight)}>
      <InsightCover insight={insight} style={styles.thumbnail}>
        <WatchProgressBar interview={interview} />
      </InsightCover>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {interview.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {getInsightSource(insight)} · {formatInsightDuration(insight)}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm, marginBottom: spacing.md },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.tile },
  text: { flexShrink: 1, gap: spacing.xs },
});
