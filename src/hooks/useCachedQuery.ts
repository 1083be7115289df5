import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import type { QueryState } from './queryState';

/** Combines the request state of `query` with persisted data, which exists before any response. */
export function useCachedQuery<Data>(
  { error, isFetching, refetch }: QueryState<unknown>,
  selectData: (state: RootState) => Data | undefined,
): QueryState<Data> {
  return { data: useAppSelector(selectData), error, isFetching, refetch };
}
