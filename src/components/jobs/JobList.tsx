import type { ComponentProps, ReactElement } from 'react';

import type { JobSummary } from '../../services/api/types';
import { QueryList } from '../query';
import { JobCard } from './JobCard';
import { JobCardSkeleton } from './JobCardSkeleton';

type JobListProps = Omit<
  ComponentProps<typeof QueryList<JobSummary>>,
  'contentName' | 'skeleton' | 'keyExtractor' | 'renderItem'
>;

export function JobList(listProps: JobListProps): ReactElement {
  return (
    <QueryList
      contentName="jobs"
      skeleton={<JobCardSkeleton />}
      keyExtractor={(job) => job.id}
      renderItem={(job) => <JobCard job={job} />}
      {...listProps}
    />
  );
}
