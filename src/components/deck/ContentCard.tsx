import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardLayout } from '../../hooks/useCardLayout';
import type { ContentItem } from '../../services/api/types';
import { type GradientName, spacing } from '../../theme';
import { JobBadges } from '../jobs/JobBadges';
import { MatchReason } from '../jobs/MatchReason';
import { Divider, Text } from '../ui';
import { ContentCardCover } from './ContentCardCover';
import { ContentCardLogoRow } from './ContentCardLogoRow';
import { LargeTextCard } from './LargeTextCard';
import { getCardText } from './getCardText';

interface ContentCardProps {
  content: ContentItem;
  /** Why the item is suggested. */
  reason?: string;
  /** Replaces the gradient of the item's cover art. */
  gradient?: GradientName;
}

/** The face of a card in a CardStack. */
export const ContentCard = memo(function ContentCard({
  content,
  reason,
  gradient,
}: ContentCardProps): ReactElement {
  const layout = useCardLayout();
  if (layout === 'scrolling') return <LargeTextCard content={content} reason={reason} gradient={gradient} />;

  const isCompact = layout === 'compact';
  const { title, source } = getCardText(content);
  const job = content.itemType === 'job' ? content.item : undefined;

  return (
    <>
      <ContentCardCover content={content} gradient={gradient} isCompact={isCompact} />
      {job && <ContentCardLogoRow job={job} isCompact={isCompact} />}
      <View style={isCompact ? styles.compactBody : styles.body}>
        <View style={styles.text}>
          <Text variant={isCompact ? 'cardTitle' : 'heading'} numberOfLines={isCompact ? 2 : 3}>
            {title}
          </Text>
          <Text
            variant={isCompact ? 'caption' : 'body'}
            color="textSecondary"
            numberOfLines={isCompact ? 1 : 2}
          >
            {source}
          </Text>
        </View>
        {content.itemType === 'news' && !isCompact && <Text numberOfLines={3}>{content.item.summary}</Text>}
        {job && !isCompact && <JobBadges job={job} />}
        {reason !== undefined && (
          <>
            <Divider />
            <MatchReason reason={reason} numberOfLines={2} />
          </>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  compactBody: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { gap: spacing.xs },
});
