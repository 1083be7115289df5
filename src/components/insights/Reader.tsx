import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { BlogItem, NewsItem } from '../../services/api/types';
import { radii, spacing, type GradientName } from '../../theme';
import { getInsightTitle } from '../../utils/insightFormatting';
import { isLongTitle } from '../../utils/isLongTitle';
import { CONTENT_TYPES, Divider, Text } from '../ui';
import { InsightCover } from './InsightCover';
import { ReaderScrollView } from './ReaderScrollView';
import { RelatedInsights } from './RelatedInsights';
import { TopicBadges } from './TopicBadges';

interface ReaderProps {
  insight: BlogItem | NewsItem;
  gradient?: GradientName;
  /** The line above the title. */
  overline: string;
  byline: ReactNode;
  /** Shown above the cover. */
  notice: ReactNode;
}

/** The page of a blog post or news article. `children` is its text. */
export function Reader({
  insight,
  gradient,
  overline,
  byline,
  notice,
  children,
}: PropsWithChildren<ReaderProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const title = getInsightTitle(insight);

  return (
    <ReaderScrollView>
      {notice}
      <InsightCover
        insight={insight}
        gradient={gradient}
        style={[styles.cover, isCompact && styles.compactCover]}
      />
      <View style={styles.titles}>
        <Text variant="captionStrong" color={CONTENT_TYPES[insight.itemType].tone}>
          {overline}
        </Text>
        <Text role="heading" variant={isCompact || isLongTitle(title) ? 'heading' : 'title'}>
          {title}
        </Text>
      </View>
      {byline}
      <Divider />
      {children}
      <TopicBadges topicIds={insight.item.topics} />
      <RelatedInsights itemType={insight.itemType} itemId={insight.itemId} />
    </ReaderScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: radii.sheet },
  compactCover: { aspectRatio: 3 },
  titles: { gap: spacing.sm },
});
