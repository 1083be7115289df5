import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import type { JobSummary } from '../../services/api/types';
import { radii, spacing } from '../../theme';
import { CompanyLogo, OptionalArtwork, Text } from '../ui';

/** Names the job that a sheet is about. */
export function JobPreview({ job }: { job: JobSummary }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.preview}>
      <OptionalArtwork>
        <CompanyLogo name={job.company} logoUrl={job.companyLogoUrl} size={44} />
      </OptionalArtwork>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {job.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {job.company}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
