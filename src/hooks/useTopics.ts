import type { Topic } from '../services/api/types';
import { useListTopicsQuery } from '../store/api/profileEndpoints';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

export function useTopics(): QueryState<Topic[]> {
  return useCachedQuery(useListTopicsQuery(), (state) => state.topics.data);
}
