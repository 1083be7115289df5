import type { ReactElement } from 'react';

import { JobAlertRow } from '../components/job-alerts/JobAlertRow';
import { QueryList } from '../components/query';
import { BackHeader, EmptyState, RowListSkeleton, Screen, Text } from '../components/ui';
import { MAX_JOB_ALERT_COUNT } from '../hooks/useJobAlerts';
import { useTopics } from '../hooks/useTopics';
import type { RootScreenProps } from '../navigation/types';
import { useListJobAlertsQuery } from '../store/api/jobAlertEndpoints';

export function JobAlertsScreen({ navigation }: RootScreenProps<'JobAlerts'>): ReactElement {
  const alertsQuery = useListJobAlertsQuery(undefined, { refetchOnMountOrArgChange: true });
  const { data: topics } = useTopics();
  const alertCount = alertsQuery.data?.length ?? 0;

  return (
    <Screen>
      <BackHeader title="Job alerts" onBack={navigation.goBack} />
      <QueryList
        testID="job-alert-list"
        query={alertsQuery}
        contentName="your alerts"
        offlineMessage="Offline. Reconnect to change your alerts."
        skeleton={<RowListSkeleton label="Loading alerts" />}
        header={
          alertCount > 0 ? (
            <Text variant="caption" color="textSecondary">
              {alertCount} of {MAX_JOB_ALERT_COUNT} alerts · Checked every morning
            </Text>
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="notifications"
            secondaryIcon="search"
            title="Hear about new jobs first"
            message="Tap “Alert me” on any search, and we’ll look out for new matches."
            action={{ label: 'Search jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
          />
        }
        keyExtractor={(alert) => alert.id}
        renderItem={(alert) => <JobAlertRow alert={alert} topics={topics} />}
      />
    </Screen>
  );
}
