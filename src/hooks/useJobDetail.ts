import type { JobSummary } from '../services/api/types';
import { useGetJobQuery } from '../store/api/jobEndpoints';
import { useAppSelector } from '../store/hooks';
import { selectRecentJob } from '../store/recentJobsSlice';
import type { QueryState } from './queryState';

/** Until the response arrives, the data is `summary` with its own or the stored description, if any. */
export function useJobDetail(jobId: string, summary: JobSummary | undefined): QueryState<JobSummary> {
  const { currentData, error, isFetching, refetch } = useGetJobQuery(jobId, {
    refetchOnMountOrArgChange: true,
  });
  const storedJob = useAppSelector((state) => selectRecentJob(state, jobId));
  const knownJob = summary ? { ...storedJob, ...summary } : storedJob;

  return { data: currentData ?? knownJob, error, isFetching, refetch };
}
