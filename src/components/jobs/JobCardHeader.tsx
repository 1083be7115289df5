import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatCompanyAndLocation } from '../../utils/jobFormatting';
import { CompanyLogo, OptionalArtwork, Text } from '../ui';

export function JobCardHeader({ job, isMuted }: { job: JobSummary; isMuted: boolean }): ReactElement {
  return (
    <View style={styles.header}>
      <OptionalArtwork>
        <CompanyLogo name={job.company} logoUrl={job.companyLogoUrl} isMuted={isMuted} />
      </OptionalArtwork>
      <View style={styles.text}>
        <Text
          variant="cardTitle"
          color={isMuted ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}
          style={styles.title}
        >
          {job.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {formatCompanyAndLocation(job)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  // Keeps the title clear of the heart.
  title: { marginRight: spacing.xxxl },
});
