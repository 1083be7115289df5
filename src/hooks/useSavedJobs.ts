import { useMemo } from 'react';

import type { Favourite } from '../services/api/types';
import { isJobClosingSoon } from '../utils/jobDeadline';
import type { QueryState } from './queryState';
import { useFavourites } from './useFavourites';

interface SavedJobs {
  /** Every favourite, newest first; or with the filter, those closing soon, earliest deadline first. */
  query: QueryState<Favourite[]>;
  totalCount: number;
  closingSoonCount: number;
}

function getClosingTime({ job }: Favourite): number {
  return job.closesAt === null ? Infinity : Date.parse(job.closesAt);
}

export function useSavedJobs(isClosingSoon: boolean, now: number): SavedJobs {
  const query = useFavourites();
  const favourites = query.data;
  const closingFavourites = useMemo(
    () =>
      favourites
        ?.filter(({ job }) => isJobClosingSoon(job, now))
        .sort((first, second) => getClosingTime(first) - getClosingTime(second)),
    [favourites, now],
  );

  return {
    query: { ...query, data: isClosingSoon ? closingFavourites : favourites },
    totalCount: favourites?.length ?? 0,
    closingSoonCount: closingFavourites?.length ?? 0,
  };
}
