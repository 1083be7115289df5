import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJobAlertActions } from '../../hooks/useJobAlerts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { API_LIMITS } from '../../services/api/limits.generated';
import type { JobAlert, Topic } from '../../services/api/types';
import { sizes, spacing } from '../../theme';
import { Badge, Card, IconButton, IconTile, OptionalArtwork, Spinner, Text, Touchable } from '../ui';
import { describeJobSearch } from './describeJobSearch';

interface JobAlertRowProps {
  alert: JobAlert;
  topics: Topic[] | undefined;
}

function formatNewJobCount(count: number): string {
  if (count === 0) return 'No new jobs';
  if (count === 1) return '1 new job';
  return count < API_LIMITS.JobAlert.newJobCount.maximum ? `${count} new jobs` : `${count}+ new jobs`;
}

export const JobAlertRow = memo(function JobAlertRow({ alert, topics = [] }: JobAlertRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { isSubmitting, deleteAlert } = useJobAlertActions();
  const { title, filterLabels } = describeJobSearch(alert.search, topics);
  const hasNewJobs = alert.newJobCount > 0;
  const tone = hasNewJobs ? 'accent' : 'neutral';

  return (
    <Card hasPadding={false} style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('JobAlertResults', { alertId: alert.id, search: alert.search })}
      >
        <OptionalArtwork>
          <IconTile icon={hasNewJobs ? 'notifications' : 'notifications-outline'} tone={tone} size={44} />
        </OptionalArtwork>
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={3}>
            {title}
          </Text>
          {filterLabels.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {filterLabels.join(' · ')}
            </Text>
          )}
          <Badge label={formatNewJobCount(alert.newJobCount)} tone={tone} style={styles.count} />
        </View>
      </Touchable>
      <View style={styles.action}>
        {isSubmitting ? (
          <Spinner label="Deleting" />
        ) : (
          <IconButton
            icon="trash-outline"
            label={`Delete alert for ${[title, ...filterLabels].join(', ')}`}
            color="textSecondary"
            onPress={() => deleteAlert(alert)}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingRight: 0 },
  text: { flex: 1 },
  count: { marginTop: spacing.sm },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: spacing.xs,
  },
});
