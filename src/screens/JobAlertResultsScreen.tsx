import type { ReactElement } from 'react';

import { describeJobSearch } from '../components/job-alerts/describeJobSearch';
import { JobList } from '../components/jobs/JobList';
import { BackHeader, Badge, BadgeRow, EmptyState, Screen } from '../components/ui';
import { useJobAlertResults } from '../hooks/useJobAlertResults';
import { useTopics } from '../hooks/useTopics';
import type { RootScreenProps } from '../navigation/types';

export function JobAlertResultsScreen({
  navigation,
  route,
}: RootScreenProps<'JobAlertResults'>): ReactElement {
  const { alertId, search } = route.params;
  const jobsQuery = useJobAlertResults(alertId, search);
  const { data: topics = [] } = useTopics();
  const { title, filterLabels } = describeJobSearch(search, topics);

  return (
    <Screen>
      <BackHeader title={title} onBack={navigation.goBack} />
      <JobList
        testID="job-alert-result-list"
        query={jobsQuery}
        header={
          filterLabels.length > 0 ? (
            <BadgeRow>
              {filterLabels.map((label, index) => (
                <Badge key={index} label={label} tone="accent" />
              ))}
            </BadgeRow>
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="telescope"
            secondaryIcon="notifications"
            title="No open jobs yet"
            message="Jobs that match this alert will appear here as they’re posted."
            action={{ label: 'Search jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
          />
        }
      />
    </Screen>
  );
}
