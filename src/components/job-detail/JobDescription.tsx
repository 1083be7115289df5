import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { ParagraphSkeleton } from '../insights/ParagraphSkeleton';
import { Card, MarkdownBody, SectionHeading, SkeletonGroup, Text } from '../ui';

const LEADING_HEADING_PATTERN = /^\s*#{1,6}\s/;

interface JobDescriptionProps {
  /** Undefined until it has loaded. */
  description: string | undefined;
  hasFailed: boolean;
}

/** Memoised, because a description can have 50,000 characters of Markdown. */
export const JobDescription = memo(function JobDescription(props: JobDescriptionProps): ReactElement {
  const hasOwnHeading = LEADING_HEADING_PATTERN.test(props.description ?? '');

  return (
    <Card style={styles.card}>
      {!hasOwnHeading && <SectionHeading title="About the role" />}
      <DescriptionText {...props} />
    </Card>
  );
});

function DescriptionText({ description, hasFailed }: JobDescriptionProps): ReactElement {
  const isOnline = useIsOnline();

  if (description?.trim()) return <MarkdownBody source={description} />;
  if (description !== undefined) {
    return <Text color="textSecondary">The full description is on the employer’s site.</Text>;
  }
  if (!isOnline)
    return <Text color="textSecondary">The description will appear when you’re back online.</Text>;
  if (hasFailed) return <Text color="textSecondary">The description didn’t load.</Text>;
  return (
    <SkeletonGroup label="Loading the description">
      <ParagraphSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
