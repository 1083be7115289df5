import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import type { NewsArticle } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { CompanyLogo, OptionalArtwork, Text } from '../ui';

/** The publication's monogram and name, and the article's age. */
export function NewsSource({ article }: { article: NewsArticle }): ReactElement {
  const now = useNow();

  return (
    <View style={styles.row}>
      <OptionalArtwork>
        <CompanyLogo name={article.sourceName} size={26} />
      </OptionalArtwork>
      <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
        {article.sourceName}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatRelativeDate(article.publishedAt, now)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
