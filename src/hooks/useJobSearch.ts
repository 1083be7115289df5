import { useState } from 'react';

import type { JobSearch, JobSummary } from '../services/api/types';
import { useListJobsInfiniteQuery } from '../store/api/jobEndpoints';
import { hasQueryFailed, type ListQueryState } from './queryState';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { usePagedList } from './usePagedList';

const DEBOUNCE_DELAY_MS = 250;

export type JobFilters = Omit<JobSearch, 'q' | 'companyId'>;

interface JobSearchState {
  text: string;
  setText: (text: string) => void;
  filters: JobFilters;
  setFilters: (filters: JobFilters) => void;
  /** The filters with the debounced, trimmed text. */
  search: JobSearch;
  jobsQuery: ListQueryState<JobSummary>;
  /** True while the previous search's results are on screen and the current search is loading. */
  isReplacingResults: boolean;
  /** A spelling correction for a search without results. */
  suggestion?: string;
}

/** RTK Query stores each response under its own search, so a late response cannot replace a newer one. */
export function useJobSearch(): JobSearchState {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<JobFilters>({});
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const search = { ...filters, q: debouncedText || undefined };

  const infiniteQuery = useListJobsInfiniteQuery(search);
  const jobsQuery = usePagedList(infiniteQuery);
  const hasPreviousResults = infiniteQuery.currentData === undefined && jobsQuery.data !== undefined;
  // Offline, or under an earlier "No matches", the previous results would read as this search's answer.
  const shouldHideResults =
    hasPreviousResults && hasQueryFailed(jobsQuery) && (!isOnline || jobsQuery.data?.length === 0);

  return {
    text,
    setText,
    filters,
    setFilters,
    search,
    jobsQuery: shouldHideResults ? { ...jobsQuery, data: undefined } : jobsQuery,
    isReplacingResults: hasPreviousResults && jobsQuery.isFetching,
    suggestion: infiniteQuery.data?.pages[0]?.suggestion ?? undefined,
  };
}
