import type { Application, ApplicationStage } from '../services/api/types';
import { useListApplicationsQuery } from '../store/api/savedEndpoints';
import { useAppSelector } from '../store/hooks';
import { selectApplication, selectApplications } from '../store/sync/selectors';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

export function useApplications(): QueryState<Application[]> {
  return useCachedQuery(
    useListApplicationsQuery(),
    (state) => state.applications.data && selectApplications(state),
  );
}

export function useApplication(jobId: string): Application | undefined {
  return useAppSelector((state) => selectApplication(state, jobId));
}

/** For list rows: re-renders its component only when this job's stage changes. */
export function useApplicationStage(jobId: string): ApplicationStage | undefined {
  return useAppSelector((state) => selectApplication(state, jobId)?.stage);
}
