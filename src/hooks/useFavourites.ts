import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Favourite, JobSummary } from '../services/api/types';
import { useListFavouritesQuery } from '../store/api/savedEndpoints';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectFavourites, selectIsFavourite } from '../store/sync/selectors';
import { toggleFavourite } from '../store/sync/syncThunks';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

export function useFavourites(): QueryState<Favourite[]> {
  return useCachedQuery(
    useListFavouritesQuery(),
    (state) => state.favourites.data && selectFavourites(state),
  );
}

/** Re-renders its component only when this job's state changes. */
export function useFavouriteToggle(job: JobSummary): { isFavourite: boolean; toggleFavourite: () => void } {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  return {
    isFavourite: useAppSelector((state) => selectIsFavourite(state, job.id)),
    toggleFavourite: useCallback(() => {
      if (dispatch(toggleFavourite(job))) haptics.playImpact();
    }, [dispatch, haptics, job]),
  };
}
