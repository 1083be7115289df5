import type { ReactElement } from 'react';

import { JobDetailSkeleton } from '../components/job-detail/JobDetailSkeleton';
import { JobPage } from '../components/job-detail/JobPage';
import { QueryView } from '../components/query';
import { BackHeader, ContentScrollView, EmptyState, Screen } from '../components/ui';
import { useJobDetail } from '../hooks/useJobDetail';
import type { RootScreenProps } from '../navigation/types';
import { isNotFoundError } from '../services/api/apiError';

export function JobDetailScreen({ navigation, route }: RootScreenProps<'JobDetail'>): ReactElement {
  const { jobId, summary, gradient } = route.params;
  const jobQuery = useJobDetail(jobId, summary);

  if (jobQuery.data && !isNotFoundError(jobQuery.error)) {
    return <JobPage job={jobQuery.data} gradient={gradient} query={jobQuery} />;
  }

  return (
    <Screen>
      <BackHeader onBack={navigation.goBack} />
      <QueryView
        query={jobQuery}
        contentName="this job"
        skeleton={<JobDetailSkeleton />}
        notFoundState={
          <ContentScrollView>
            <EmptyState
              icon="briefcase"
              secondaryIcon="search"
              title="We can’t find this job"
              message="It may have been removed, or the link may be incomplete."
              action={{ label: 'Browse jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
            />
          </ContentScrollView>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
