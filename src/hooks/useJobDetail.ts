import type { Job, JobSummary } from '../services/api/types';
import { useGetJobQuery } from '../store/api/jobEndpoints';
import { useAppSelector } from '../store/hooks';
import { selectRecentJob } from '../store/recentJobsSlice';
import type { QueryState } from './queryState';

/** `description` is undefined while only a list's summary is known. */
export type JobDetail = JobSummary & Partial<Pick<Job, 'description'>>;

/** Until the response arrives, the data is `summary` with the stored description, if there is one. */
export function useJobDetail(jobId: string, summary: JobSummary | undefined): QueryState<JobDetail> {
  const { currentData, error, isFetching, refetch } = useGetJobQuery(jobId, {
    refetchOnMountOrArgChange: true,
  });
  const storedJob = useAppSelector((state) => selectRecentJob(state, jobId));
  const knownJob = summary ? { ...storedJob, ...summary } : storedJob;

  return { data: currentData ?? knownJob, error, isFetching, refetch };
}
