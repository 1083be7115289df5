import { isAnyOf } from '@reduxjs/toolkit';

import { toApiError } from '../../services/api/apiError';
import { showToast } from '../../services/toast';
import { baseApi, type TagType } from '../api/baseApi';
import { appFocused, connectionRestored, selectIsOnline } from '../deviceStatus';
import type { RootState } from '../rootReducer';
import { selectSignedInUserId, signedIn } from '../sessionSlice';
import type { AppStartListening, AppThunk } from '../types';
import type { Change } from './changes';
import { LIMIT_MESSAGES } from './limits';
import { selectQueuedChanges } from './selectors';
import { sendChange } from './sendChange';
import { changeAcknowledged, changeRejected, type QueueEntry } from './syncQueueSlice';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const ROLLBACK_MESSAGE = 'We couldn’t save one of your changes, so it was undone.';

function selectSendableEntry(state: RootState): QueueEntry | undefined {
  const userId = selectSignedInUserId(state);
  const change = selectQueuedChanges(state).at(0);
  return userId !== null && change && selectIsOnline(state) ? { userId, change } : undefined;
}

/** Returns the queries that `change` affects in a way that the device cannot predict. */
function getAffectedTags(change: Change): TagType[] {
  if (change.type === 'saveApplication' || change.type === 'deleteApplication') return ['Deck', 'Feed'];
  if (change.type !== 'saveCardState') return [];
  if (change.state === 'dismissed' || change.card.state === 'dismissed') return ['Feed'];
  // An undo keeps an item that was already saved before the swipe.
  return change.card.state === 'saved' ? ['Favourites', 'SavedInsights'] : [];
}

/** Resolves to false when `entry` stays in the queue for a retry. */
function settleEntry(entry: QueueEntry): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      await sendChange(apiClient, entry.change);
    } catch (error) {
      const { kind, code = '' } = toApiError(error);
      if (kind !== 'rejected') return false;

      dispatch(changeRejected(entry));
      // A rejection shows that the cached data was out of date.
      dispatch(baseApi.util.invalidateTags(['Deck', 'Favourites', 'SavedInsights', 'Applications']));
      showToast(LIMIT_MESSAGES[code] ?? ROLLBACK_MESSAGE);
      return true;
    }

    dispatch(changeAcknowledged(entry));
    dispatch(baseApi.util.invalidateTags(getAffectedTags(entry.change)));
    return true;
  };
}

/** Sends the signed-in user's queued changes one at a time, oldest first, with exponential backoff. */
export function addSyncListener(startListening: AppStartListening): void {
  let isRunning = false;

  startListening({
    predicate: (_action, state) => !isRunning && selectSendableEntry(state) !== undefined,
    async effect(_action, { dispatch, getState, pause, take }) {
      isRunning = true;
      let retryDelayMs = INITIAL_RETRY_DELAY_MS;
      try {
        for (let entry = selectSendableEntry(getState()); entry; entry = selectSendableEntry(getState())) {
          if (await pause(dispatch(settleEntry(entry)))) {
            retryDelayMs = INITIAL_RETRY_DELAY_MS;
          } else {
            await take(isAnyOf(connectionRestored, appFocused, signedIn), retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
          }
        }
      } finally {
        isRunning = false;
      }
    },
  });
}
