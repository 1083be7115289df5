import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenContentItem } from '../../hooks/useOpenContentItem';
import type { BlogItem } from '../../services/api/types';
import { radii, spacing, type GradientName } from '../../theme';
import { formatBlogCategory, formatInsightDuration } from '../../utils/insightFormatting';
import { Card, OptionalArtwork, Text, Touchable } from '../ui';
import { InsightCover } from './InsightCover';

interface BlogPostRowProps {
  insight: BlogItem;
  gradient?: GradientName;
}

export const BlogPostRow = memo(function BlogPostRow({ insight, gradient }: BlogPostRowProps): ReactElement {
  const openContentItem = useOpenContentItem();
  const { item: post } = insight;

  return (
    <Card hasPadding={false}>
      <Touchable style={styles.row} onPress={() => openContentItem(insight, { gradient })}>
        <View style={styles.text}>
          <Text variant="badge" color="success" numberOfLines={2}>
            {formatBlogCategory(post.category)}
            <Text variant="badge" color="textSecondary">{` · ${formatInsightDuration(insight)}`}</Text>
          </Text>
          <Text variant="cardTitle" numberOfLines={4}>
            {post.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {post.authorName}
          </Text>
        </View>
        <OptionalArtwork>
          <InsightCover insight={insight} gradient={gradient} style={styles.cover} />
        </OptionalArtwork>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  cover: { width: '27%', aspectRatio: 1, borderRadius: radii.tile },
});
