import { useEffect, useState } from 'react';

import type { InsightItem } from '../services/api/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { getInsightKey } from '../store/sync/applyChange';
import { selectSavedInsights } from '../store/sync/selectors';
import { deleteSavedInsight, toggleSavedInsight } from '../store/sync/syncThunks';
import { hasQueryFailed, type ListQueryState } from './queryState';
import type { CardStackOptions, Swipe } from './useCardStack';
import { useImagePrefetch } from './useImagePrefetch';
import { useInsightList } from './useInsightList';

/** The next page loads when fewer cards than this remain. */
const MIN_CARD_COUNT = 5;

interface NewsSwipe {
  newsQuery: ListQueryState<InsightItem>;
  stack: CardStackOptions<InsightItem>;
}

/** The stack omits saved articles, so a right swipe always saves and Undo never removes an earlier save. */
export function useNewsSwipe(q: string | undefined): NewsSwipe {
  const dispatch = useAppDispatch();
  const newsQuery = useInsightList({ segment: 'news', q });
  const savedInsights = useAppSelector(selectSavedInsights);
  const [swipes, setSwipes] = useState<Swipe<InsightItem>[]>([]);

  const omittedKeys = new Set([...savedInsights, ...swipes.map(({ item }) => item)].map(getInsightKey));
  const items = newsQuery.data?.filter((article) => !omittedKeys.has(getInsightKey(article))) ?? [];
  useImagePrefetch(items);

  const { nextPage, isFetching } = newsQuery;
  const canFetch = !isFetching && !hasQueryFailed(newsQuery) && !nextPage?.hasError;
  useEffect(() => {
    if (canFetch && items.length < MIN_CARD_COUNT) nextPage?.fetch();
  }, [canFetch, items.length, nextPage]);

  return {
    newsQuery,
    stack: {
      items,
      swipes,
      keyExtractor: getInsightKey,
      onSwipe(item, direction) {
        if (direction === 'right' && !dispatch(toggleSavedInsight(item))) return false;
        setSwipes((previous) => [...previous, { item, direction }]);
        return true;
      },
      onUndo({ item, direction }) {
        if (direction === 'right') dispatch(deleteSavedInsight(item));
        setSwipes((previous) => previous.slice(0, -1));
      },
    },
  };
}
