import type { InsightItem, InsightSearch } from '../services/api/types';
import { useListInsightsInfiniteQuery } from '../store/api/insightEndpoints';
import { hasQueryFailed, type ListQueryState } from './queryState';
import { usePagedList } from './usePagedList';

/** Keeps the previous search's results while `search` loads, but never shows them as its answer. */
export function useInsightList(search: InsightSearch): ListQueryState<InsightItem> {
  const query = useListInsightsInfiniteQuery(search);
  return usePagedList({ ...query, data: hasQueryFailed(query) ? query.currentData : query.data });
}
