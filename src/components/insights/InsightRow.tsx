import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenContentItem } from '../../hooks/useOpenContentItem';
import type { InsightItem } from '../../services/api/types';
import { radii, spacing, type GradientName } from '../../theme';
import { formatInsightDuration, getInsightSource, getInsightTitle } from '../../utils/insightFormatting';
import { MatchReason } from '../jobs/MatchReason';
import { Badge, Card, ContentTypeBadge, OptionalArtwork, Text, Touchable } from '../ui';
import { InsightCover } from './InsightCover';
import { SaveInsightButton } from './SaveInsightButton';

interface InsightRowProps {
  insight: InsightItem;
  /** Why the item is suggested. */
  reason?: string | null;
  gradient?: GradientName;
  isWithdrawn?: boolean;
}

/** The row for lists that mix types: the feed, Saved, search results and related items. */
export const InsightRow = memo(function InsightRow({
  insight,
  reason,
  gradient,
  isWithdrawn = false,
}: InsightRowProps): ReactElement {
  const openContentItem = useOpenContentItem();
  const duration = formatInsightDuration(insight);

  return (
    <Card testID={`insight-row-${insight.itemType}`} hasPadding={false} isMuted={isWithdrawn}>
      <Touchable style={styles.content} onPress={() => openContentItem(insight, { gradient })}>
        <View style={styles.row}>
          <OptionalArtwork>
            <InsightCover
              insight={insight}
              gradient={gradient}
              style={[styles.cover, isWithdrawn && styles.withdrawnCover]}
            />
          </OptionalArtwork>
          <View style={styles.text}>
            <View style={styles.labels}>
              {isWithdrawn ? (
                <Badge label="No longer available" />
              ) : (
                <ContentTypeBadge itemType={insight.itemType} />
              )}
              {duration !== undefined && !isWithdrawn && (
                <Text variant="caption" color="textSecondary">
                  {duration}
                </Text>
              )}
            </View>
            <Text
              variant="bodyStrong"
              color={isWithdrawn ? 'textSecondary' : 'textPrimary'}
              numberOfLines={3}
            >
              {getInsightTitle(insight)}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {getInsightSource(insight)}
            </Text>
          </View>
        </View>
        {reason ? <MatchReason reason={reason} /> : null}
      </Touchable>
      <SaveInsightButton insight={insight} isMuted={isWithdrawn} style={styles.heart} />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  cover: { width: '27%', aspectRatio: 1, borderRadius: radii.tile },
  withdrawnCover: { opacity: 0.4 },
  text: { flex: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingRight: spacing.xxl,
  },
  heart: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
