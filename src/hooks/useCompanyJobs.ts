import type { Company, JobSummary } from '../services/api/types';
import { useGetCompanyQuery, useListHiddenCompaniesQuery } from '../store/api/companyEndpoints';
import { useListJobsInfiniteQuery } from '../store/api/jobEndpoints';
import type { ListQueryState } from './queryState';
import { usePagedList } from './usePagedList';

interface CompanyJobs {
  company?: Company;
  isHidden: boolean;
  /** Its failure and its `refetch` cover all of the screen's requests. */
  jobsQuery: ListQueryState<JobSummary>;
}

export function useCompanyJobs(companyId: string): CompanyJobs {
  const companyQuery = useGetCompanyQuery(companyId);
  const hiddenCompaniesQuery = useListHiddenCompaniesQuery();
  const jobsQuery = usePagedList(useListJobsInfiniteQuery({ companyId }));
  const queries = [jobsQuery, companyQuery, hiddenCompaniesQuery];

  const isHidden = hiddenCompaniesQuery.data?.some((company) => company.companyId === companyId);
  // The server omits a hidden company's jobs, so an empty list is ambiguous until isHidden is known.
  const isAmbiguous = jobsQuery.data?.length === 0 && isHidden === undefined;

  return {
    company: companyQuery.currentData,
    isHidden: isHidden ?? false,
    jobsQuery: {
      ...jobsQuery,
      data: isAmbiguous ? undefined : jobsQuery.data,
      error: queries.find(({ error }) => error !== undefined)?.error,
      isFetching: queries.some(({ isFetching }) => isFetching),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
  };
}
