import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ContentItem } from '../../services/api/types';
import { spacing } from '../../theme';
import { getCardText } from '../../utils/cardContent';
import { JobBadges } from '../jobs/JobBadges';
import { MatchReason } from '../jobs/MatchReason';
import { CompanyLogo, Divider, Text } from '../ui';
import { ContentCardCover } from './ContentCardCover';

const LOGO_SIZE = 56;
const COMPACT_LOGO_SIZE = 40;

interface ContentCardProps {
  content: ContentItem;
  /** Why the item is suggested. */
  reason?: string;
}

/** The face of a card in a CardStack. */
export const ContentCard = memo(function ContentCard({ content, reason }: ContentCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const { title, source, detail } = getCardText(content);
  const job = content.itemType === 'job' ? content.item : undefined;
  const textVariant = isCompact ? 'caption' : 'body';

  return (
    <>
      <ContentCardCover content={content} isCompact={isCompact} />
      <View style={isCompact ? styles.compactBody : styles.body}>
        {job && (
          <CompanyLogo
            name={job.company}
            logoUrl={job.companyLogoUrl}
            size={isCompact ? COMPACT_LOGO_SIZE : LOGO_SIZE}
            ringColor="surface"
            style={isCompact ? styles.compactLogo : styles.logo}
          />
        )}
        <View style={styles.text}>
          <Text variant={isCompact ? 'cardTitle' : 'heading'} numberOfLines={isCompact ? 2 : 3}>
            {title}
          </Text>
          <Text variant={textVariant} color="textSecondary" numberOfLines={isCompact ? 1 : 2}>
            {source}
          </Text>
          {detail !== undefined && (
            <Text variant={textVariant} color="textSecondary" numberOfLines={isCompact ? 1 : 3}>
              {detail}
            </Text>
          )}
        </View>
        {job && !isCompact && <JobBadges job={job} />}
        {reason !== undefined && (
          <>
            <Divider />
            <MatchReason reason={reason} />
          </>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  compactBody: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // Each logo is centred on the cover's lower edge.
  logo: { marginTop: -spacing.xl - LOGO_SIZE / 2 },
  compactLogo: { marginTop: -spacing.md - COMPACT_LOGO_SIZE / 2 },
  text: { gap: spacing.xs },
});
