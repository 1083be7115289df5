import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentItem } from '../../services/api/types';
import { getCoverImageUrl } from '../../services/contentImages';
import { radii, spacing, type GradientName } from '../../theme';
import { formatPay } from '../../utils/jobFormatting';
import { DeadlineBadge } from '../jobs/DeadlineBadge';
import { MatchReason } from '../jobs/MatchReason';
import { Badge, BadgeRow, ContentTypeBadge, CoverArt, FontScaleLimit, Text } from '../ui';
import { getCardText } from './getCardText';

interface LargeTextCardProps {
  content: ContentItem;
  reason?: string;
  gradient?: GradientName;
}

/** The face of a card that scrolls. Its text comes before its cover, so the title shows without scrolling. */
export function LargeTextCard({ content, reason, gradient }: LargeTextCardProps): ReactElement {
  const { title, source } = getCardText(content);
  const job = content.itemType === 'job' ? content.item : undefined;
  const pay = job && formatPay(job.salary);

  return (
    <>
      <View style={styles.body}>
        <FontScaleLimit>
          <BadgeRow>
            <ContentTypeBadge itemType={content.itemType} />
            {pay && <Badge label={pay} tone="success" />}
            {job && <DeadlineBadge job={job} />}
          </BadgeRow>
        </FontScaleLimit>
        <Text variant="cardTitle" numberOfLines={job ? 3 : 4}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {source}
        </Text>
        {reason !== undefined && <MatchReason reason={reason} numberOfLines={2} />}
      </View>
      <CoverArt
        itemId={content.itemId}
        topicIds={content.item.topics}
        imageUrl={getCoverImageUrl(content)}
        gradient={gradient}
        style={styles.cover}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg },
  // The margin keeps the cover out of the edge that shows below the card in front.
  cover: { flexGrow: 1, margin: spacing.md, marginTop: 0, borderRadius: radii.card },
});
