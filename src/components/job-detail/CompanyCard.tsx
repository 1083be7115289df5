import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobSummary } from '../../services/api/types';
import { useGetCompanyQuery } from '../../store/api/companyEndpoints';
import { spacing } from '../../theme';
import { Card, CompanyLogo, Icon, OptionalArtwork, Text, Touchable } from '../ui';

interface CompanyCardProps {
  job: JobSummary;
  onPress: () => void;
}

export function CompanyCard({ job, onPress }: CompanyCardProps): ReactElement {
  const description = useGetCompanyQuery(job.companyId).currentData?.description;

  return (
    <Card hasPadding={false}>
      <Touchable style={styles.content} onPress={() => onPress()}>
        <View style={styles.header}>
          <OptionalArtwork>
            <CompanyLogo name={job.company} logoUrl={job.companyLogoUrl} size={44} />
          </OptionalArtwork>
          <View style={styles.titles}>
            <Text variant="cardTitle">About {job.company}</Text>
            <Text variant="captionStrong" color="accent">
              See open jobs
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        {description ? (
          <Text color="textSecondary" numberOfLines={4}>
            {description}
          </Text>
        ) : null}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
