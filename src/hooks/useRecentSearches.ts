import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { recentSearchAdded, recentSearchesCleared } from '../store/recentSearchesSlice';

interface RecentSearches {
  queries: string[];
  addQuery: (query: string) => void;
  clearQueries: () => void;
}

/**
 * Results appear while the user types, so many queries are never submitted. `matchedQuery`, the query whose
 * results are on screen, is therefore added when the user leaves the screen, such as by opening a job.
 */
export function useRecentSearches(matchedQuery: string | undefined): RecentSearches {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    if (matchedQuery === undefined) return undefined;
    return navigation.addListener('blur', () => dispatch(recentSearchAdded(matchedQuery)));
  }, [dispatch, navigation, matchedQuery]);

  return {
    queries: useAppSelector((state) => state.recentSearches.queries),
    addQuery: (query) => dispatch(recentSearchAdded(query)),
    clearQueries: () => dispatch(recentSearchesCleared()),
  };
}
