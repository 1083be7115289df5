import type { Account } from '../services/api/types';
import { useGetAccountQuery } from '../store/api/accountEndpoints';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

export function useAccount(): QueryState<Account> {
  return useCachedQuery(useGetAccountQuery(), (state) => state.account.data);
}
