import { useMemo } from 'react';

import { getItems, type Page } from '../store/api/lists';
import type { ListQueryState } from './queryState';

interface InfiniteQueryResult<Item> {
  data?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: (options: { refetchCachedPages: boolean }) => PromiseLike<unknown>;
}

/** Flattens an infinite query's pages for `QueryList`. Its `refetch` reloads only the first page. */
export function usePagedList<Item>(query: InfiniteQueryResult<Item>): ListQueryState<Item> {
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(getItems), [pages]);

  return {
    data: items,
    error: query.isFetchNextPageError ? undefined : query.error,
    isFetching: query.isFetching,
    refetch: () => query.refetch({ refetchCachedPages: false }),
    nextPage: query.hasNextPage
      ? {
          isFetching: query.isFetchingNextPage,
          hasError: query.isFetchNextPageError,
          fetch: () => query.fetchNextPage(),
        }
      : undefined,
  };
}
