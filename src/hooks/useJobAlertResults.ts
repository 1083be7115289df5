import { useEffect } from 'react';

import type { JobSearch, JobSummary } from '../services/api/types';
import { useMarkJobAlertSeenMutation } from '../store/api/jobAlertEndpoints';
import { useListJobsInfiniteQuery } from '../store/api/jobEndpoints';
import type { ListQueryState } from './queryState';
import { usePagedList } from './usePagedList';

/** Loads an alert's jobs, and marks the alert as seen once they have loaded. */
export function useJobAlertResults(alertId: string, search: JobSearch): ListQueryState<JobSummary> {
  // Cached results of the same search could lack the jobs that the alert has counted.
  const infiniteQuery = useListJobsInfiniteQuery(search, { refetchOnMountOrArgChange: true });
  const [markJobAlertSeen] = useMarkJobAlertSeenMutation();
  const hasLoaded = infiniteQuery.isSuccess && !infiniteQuery.isFetching;

  useEffect(() => {
    if (hasLoaded) markJobAlertSeen(alertId);
  }, [alertId, hasLoaded, markJobAlertSeen]);

  return usePagedList(infiniteQuery);
}
