import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Company } from '../../services/api/types';
import { spacing } from '../../theme';
import { Card, CompanyLogo, CoverArt, Text, TextLink } from '../ui';

const LOGO_SIZE = 64;
const COLLAPSED_LINE_COUNT = 4;
/** A longer description exceeds COLLAPSED_LINE_COUNT on every phone. */
const MAX_UNCOLLAPSED_LENGTH = 240;

type CompanyHeaderProps = Pick<Company, 'id' | 'name'> & Partial<Company>;

export function CompanyHeader({
  id,
  name,
  logoUrl,
  coverImageUrl,
  description,
}: CompanyHeaderProps): ReactElement {
  return (
    <Card hasPadding={false}>
      <CoverArt itemId={id} topicIds={[]} imageUrl={coverImageUrl} style={styles.cover} />
      <View style={styles.content}>
        <CompanyLogo name={name} logoUrl={logoUrl} size={LOGO_SIZE} ringColor="surface" style={styles.logo} />
        <Text role="heading" variant="heading">
          {name}
        </Text>
        {description ? <CompanyDescription description={description} /> : null}
      </View>
    </Card>
  );
}

function CompanyDescription({ description }: { description: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = description.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <Text
        color="textSecondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </Text>
      {isCollapsible && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Read more'}
          aria-expanded={isExpanded}
          style={styles.expandLink}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  logo: { marginTop: -LOGO_SIZE / 2, marginBottom: spacing.xs },
  expandLink: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
