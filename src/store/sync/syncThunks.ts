// Each thunk takes effect on screen at once. It returns false, after showing the reason, at a list's limit.
import type {
  ApplicationInput,
  CardState,
  InsightItem,
  InsightKey,
  JobSummary,
} from '../../services/api/types';
import { showToast } from '../../services/toast';
import { selectSignedInUserId } from '../sessionSlice';
import type { AppThunk } from '../types';
import { getInsightKey } from './applyChange';
import {
  type Change,
  createCardStateChange,
  createSaveFavouriteChange,
  createSaveInsightChange,
  omitLongText,
} from './changes';
import { selectLimitMessage } from './limits';
import { selectDeck, selectFavourites, selectSavedInsights } from './selectors';
import { changeQueued } from './syncQueueSlice';

function queueChange(change: Change): AppThunk<boolean> {
  return (dispatch, getState) => {
    const userId = selectSignedInUserId(getState());
    if (userId === null) return false;

    const limitMessage = selectLimitMessage(getState(), change);
    if (limitMessage) {
      showToast(limitMessage);
      return false;
    }

    dispatch(changeQueued({ userId, change }));
    return true;
  };
}

function queueRemoval(removal: Change, undoChange: Change): AppThunk<boolean> {
  return (dispatch) => {
    showToast('Removed from Saved', {
      action: { label: 'Undo', onPress: () => dispatch(queueChange(undoChange)) },
    });
    return dispatch(queueChange(removal));
  };
}

/** A removal offers Undo, which restores the original `createdAt` and therefore the position. */
export function toggleFavourite(job: JobSummary): AppThunk<boolean> {
  return (dispatch, getState) => {
    const favourite = selectFavourites(getState()).find(({ jobId }) => jobId === job.id);
    return dispatch(
      favourite
        ? queueRemoval({ type: 'deleteFavourite', jobId: job.id }, { type: 'saveFavourite', favourite })
        : queueChange(createSaveFavouriteChange(job, new Date().toISOString())),
    );
  };
}

/** A removal offers Undo, as in `toggleFavourite`. */
export function toggleSavedInsight(insight: InsightItem): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { itemType, itemId } = insight;
    const savedInsight = selectSavedInsights(getState()).find(
      (saved) => getInsightKey(saved) === getInsightKey(insight),
    );
    return dispatch(
      savedInsight
        ? queueRemoval(
            { type: 'deleteSavedInsight', itemType, itemId },
            { type: 'saveInsight', savedInsight },
          )
        : queueChange(createSaveInsightChange(insight, new Date().toISOString())),
    );
  };
}

/** `saved` also saves the card's item; `pending` undoes a swipe and reverses its save. */
export function saveCardState(cardId: string, state: CardState): AppThunk<boolean> {
  return (dispatch, getState) => {
    const card = selectDeck(getState())?.cards.find(({ id }) => id === cardId);
    if (!card) return false;
    return dispatch(queueChange(createCardStateChange(card, state, new Date().toISOString())));
  };
}

/** An omitted `note` stays unchanged, and `changedAt` defaults to now. */
export function saveApplication(
  job: JobSummary,
  { stage, note, changedAt = new Date().toISOString() }: ApplicationInput,
): AppThunk<boolean> {
  return queueChange({ type: 'saveApplication', job: omitLongText(job), stage, note, changedAt });
}

export function deleteApplication(jobId: string): AppThunk<boolean> {
  return queueChange({ type: 'deleteApplication', jobId });
}

/** Reverses a save without offering Undo. */
export function deleteSavedInsight({ itemType, itemId }: InsightKey): AppThunk<boolean> {
  return queueChange({ type: 'deleteSavedInsight', itemType, itemId });
}
