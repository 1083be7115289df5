import type { Profile } from '../services/api/types';
import { useGetProfileQuery } from '../store/api/profileEndpoints';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

export function useProfile(): QueryState<Profile> {
  return useCachedQuery(useGetProfileQuery(), (state) => state.profile.data ?? undefined);
}
