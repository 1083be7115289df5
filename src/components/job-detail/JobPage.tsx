import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasQueryFailed, type QueryState } from '../../hooks/queryState';
import { useApplication } from '../../hooks/useApplications';
import { useNow } from '../../hooks/useNow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { JobSummary } from '../../services/api/types';
import { spacing, type GradientName } from '../../theme';
import { isJobClosed } from '../../utils/jobDeadline';
import { ApplicationProgress } from '../applications/ApplicationProgress';
import { HiddenCompanyBanner } from '../hidden-companies/HiddenCompanyBanner';
import { QueryNotice } from '../query';
import { Banner, Card, Screen, SectionHeading } from '../ui';
import { CompanyCard } from './CompanyCard';
import { CoverScrollView } from './CoverScrollView';
import { JobActions } from './JobActions';
import { JobDescription } from './JobDescription';
import { JobHeader } from './JobHeader';
import { KeyFacts } from './KeyFacts';
import { SimilarJobs } from './SimilarJobs';

interface JobPageProps {
  job: JobSummary;
  gradient?: GradientName;
  /** The request that completes or refreshes `job`. */
  query: QueryState<unknown>;
}

export function JobPage({ job, gradient, query }: JobPageProps): ReactElement {
  const navigation = useRootNavigation();
  const application = useApplication(job.id);
  const isClosed = isJobClosed(job, useNow(job.closesAt));

  function openCompany(): void {
    navigation.navigate('CompanyJobs', { companyId: job.companyId, companyName: job.company });
  }

  return (
    <Screen hasTopInset={false} actions={<JobActions job={job} isClosed={isClosed} />}>
      <CoverScrollView job={job} gradient={gradient}>
        <JobHeader job={job} onOpenCompany={openCompany} />
        <QueryNotice query={query} contentName="this job" />
        {isClosed && <Banner tone="warning" message="This job is no longer taking applications." />}
        <HiddenCompanyBanner job={job} />
        {application && (
          <Card style={styles.application}>
            <SectionHeading title="Your application" />
            <ApplicationProgress application={application} />
          </Card>
        )}
        <KeyFacts job={job} />
        <JobDescription description={job.description} hasFailed={hasQueryFailed(query)} />
        <CompanyCard job={job} onPress={openCompany} />
        <SimilarJobs jobId={job.id} />
      </CoverScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  application: { gap: spacing.sm },
});
