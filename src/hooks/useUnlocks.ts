import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Unlock, UnlockPage } from '../services/api/types';
import { getItems } from '../store/api/lists';
import { useListUnlocksInfiniteQuery, useMarkUnlocksSeenMutation } from '../store/api/unlockEndpoints';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { unlocksVisited } from '../store/notifications/newUnlocksSlice';
import type { ListQueryState } from './queryState';
import { useIsAppFocused } from './useIsAppFocused';
import { usePagedList } from './usePagedList';
import { useUnlockAlertChannel } from './useUnlockAlerts';

function getUnseenIds(pages: UnlockPage[] = []): string[] {
  return pages
    .flatMap(getItems)
    .filter(({ seen }) => !seen)
    .map(({ id }) => id);
}

/** While `isEnabled` and in the foreground, marks every unlock as seen, loading further pages if needed. */
function useMarkUnlocksSeen(isEnabled: boolean): void {
  const isAppFocused = useIsAppFocused();
  const { data, isFetching, isError, hasNextPage, fetchNextPage } = useListUnlocksInfiniteQuery();
  const [markUnlocksSeen] = useMarkUnlocksSeenMutation();
  const pages = isEnabled && isAppFocused && !isFetching && !isError ? data?.pages : undefined;
  const needsNextPage =
    pages !== undefined && pages[0].unseenCount > 0 && getUnseenIds(pages).length === 0 && hasNextPage;

  useEffect(() => {
    const unseenIds = getUnseenIds(pages);
    if (unseenIds.length > 0) void markUnlocksSeen(unseenIds);
  }, [markUnlocksSeen, pages]);

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage]);
}

/** When push messages announce unlocks, opening the app marks them as seen. */
export function useMarkAnnouncedUnlocksSeen(): void {
  useMarkUnlocksSeen(useUnlockAlertChannel() === 'push');
}

/** Counts the unlocks that arrived since the last visit to Unlocks. */
export function useNewUnlockCount(): number {
  const pages = useListUnlocksInfiniteQuery().data?.pages;
  const markedIds = useAppSelector((state) => state.newUnlocks.unlockIds);
  const unseenIds = getUnseenIds(pages);
  // A marked unlock remains in unseenCount until the list is refetched.
  return (pages?.[0].unseenCount ?? 0) + markedIds.filter((id) => !unseenIds.includes(id)).length;
}

interface UnlocksVisit {
  query: ListQueryState<Unlock>;
  /** These keep their "New" label until the screen closes. */
  newUnlockIds: string[];
}

/** Lists the unlocks, and records that the user has looked at them. */
export function useUnlocksVisit(): UnlocksVisit {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const channel = useUnlockAlertChannel();
  const unlocksQuery = useListUnlocksInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const markedIds = useAppSelector((state) => state.newUnlocks.unlockIds);
  const isListVisible = isFocused && unlocksQuery.data !== undefined;

  const [newUnlockIds, setNewUnlockIds] = useState<string[]>([]);
  const mergedIds = new Set([...newUnlockIds, ...markedIds, ...getUnseenIds(unlocksQuery.data?.pages)]);
  if (mergedIds.size > newUnlockIds.length) setNewUnlockIds([...mergedIds]);

  // With push, useMarkAnnouncedUnlocksSeen sends the same request.
  useMarkUnlocksSeen(isFocused && channel !== 'push');

  useEffect(() => {
    if (isListVisible && markedIds.length > 0) dispatch(unlocksVisited());
  }, [dispatch, isListVisible, markedIds]);

  return { query: usePagedList(unlocksQuery), newUnlockIds };
}
