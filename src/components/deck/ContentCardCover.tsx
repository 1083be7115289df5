import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentItem } from '../../services/api/types';
import { getCoverImageUrl } from '../../services/contentImages';
import { type GradientName, spacing } from '../../theme';
import { DeadlineBadge } from '../jobs/DeadlineBadge';
import { BadgeRow, ContentTypeBadge, CoverArt, PlayOverlay } from '../ui';

interface ContentCardCoverProps {
  content: ContentItem;
  gradient?: GradientName;
  isCompact: boolean;
}

/** Takes the height that the card's text leaves. */
export function ContentCardCover({ content, gradient, isCompact }: ContentCardCoverProps): ReactElement {
  return (
    <CoverArt
      itemId={content.itemId}
      topicIds={content.item.topics}
      imageUrl={getCoverImageUrl(content)}
      gradient={gradient}
      topInset={content.itemType === 'job' ? spacing.xxxl : 0}
      style={styles.cover}
    >
      <BadgeRow style={[styles.badges, { padding: isCompact ? spacing.md : spacing.lg }]}>
        <ContentTypeBadge itemType={content.itemType} />
        {content.itemType === 'job' && <DeadlineBadge job={content.item} />}
      </BadgeRow>
      {content.itemType === 'interview' && <PlayOverlay size={isCompact ? 44 : 56} />}
    </CoverArt>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1 },
  badges: { justifyContent: 'space-between' },
});
