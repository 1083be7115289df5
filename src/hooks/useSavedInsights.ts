import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import type { InsightItem, SavedInsight } from '../services/api/types';
import { useListSavedInsightsQuery } from '../store/api/savedEndpoints';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsInsightSaved, selectSavedInsights } from '../store/sync/selectors';
import { toggleSavedInsight } from '../store/sync/syncThunks';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

export function useSavedInsights(): QueryState<SavedInsight[]> {
  return useCachedQuery(
    useListSavedInsightsQuery(),
    (state) => state.savedInsights.data && selectSavedInsights(state),
  );
}

/** Re-renders its component only when this insight's state changes. */
export function useSavedInsightToggle(insight: InsightItem): { isSaved: boolean; toggleSaved: () => void } {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  return {
    isSaved: useAppSelector((state) => selectIsInsightSaved(state, insight)),
    toggleSaved: useCallback(() => {
      if (dispatch(toggleSavedInsight(insight))) haptics.playImpact();
    }, [dispatch, haptics, insight]),
  };
}
