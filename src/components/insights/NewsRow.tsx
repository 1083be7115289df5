import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useOpenContentItem } from '../../hooks/useOpenContentItem';
import type { NewsItem } from '../../services/api/types';
import { radii, spacing } from '../../theme';
import { OptionalArtwork, Text, Touchable } from '../ui';
import { InsightCover } from './InsightCover';
import { NewsSource } from './NewsSource';

export const NewsRow = memo(function NewsRow({ insight }: { insight: NewsItem }): ReactElement {
  const styles = useStyles();
  const openContentItem = useOpenContentItem();
  const { item: article } = insight;

  return (
    <Touchable style={styles.row} onPress={() => openContentItem(insight)}>
      <NewsSource article={article} />
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={4}>
            {article.headline}
          </Text>
          {article.summary !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {article.summary}
            </Text>
          )}
        </View>
        {article.imageUrl !== null && (
          <OptionalArtwork>
            <InsightCover insight={insight} style={styles.cover} />
          </OptionalArtwork>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  cover: { width: '24%', aspectRatio: 1, borderRadius: radii.tile },
}));
