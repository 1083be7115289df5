import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { JobSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatCompanyAndLocation } from '../../utils/jobFormatting';
import { CompanyLogo, OptionalArtwork, Text } from '../ui';

export function JobCardHeader({ job, isMuted }: { job: JobSummary; isMuted: boolean }): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.header}>
      <OptionalArtwork>
        <CompanyLogo name={job.company} logoUrl={job.companyLogoUrl} isMuted={isMuted} />
      </OptionalArtwork>
      <View style={[styles.text, isNarrow && styles.titleLast]}>
        <Text
          variant="cardTitle"
          color={isMuted ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}
          style={!isNarrow && styles.firstLine}
        >
          {job.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3} style={isNarrow && styles.firstLine}>
          {formatCompanyAndLocation(job)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  // Below the heart, an enlarged title has the card's full width.
  titleLast: { flexDirection: 'column-reverse' },
  // Keeps the text clear of the heart.
  firstLine: { marginRight: spacing.xxxl },
});
