// Every selector here returns the cached server state with the user's queued changes applied on top.
import { createSelector } from '@reduxjs/toolkit';

import type { Application, InsightKey } from '../../services/api/types';
import type { RootState } from '../rootReducer';
import { selectSignedInUserId } from '../sessionSlice';
import {
  applyChangeToApplications,
  applyChangeToDeck,
  applyChangeToFavourites,
  applyChangeToSavedInsights,
  getInsightKey,
} from './applyChange';
import type { Change } from './changes';

const NO_CHANGES: Change[] = [];

export function selectQueuedChanges(state: RootState): Change[] {
  const userId = selectSignedInUserId(state);
  return userId === null ? NO_CHANGES : (state.syncQueue.changesByUserId[userId] ?? NO_CHANGES);
}

export const selectDeck = createSelector(
  [(state: RootState) => state.deck.data, selectQueuedChanges],
  (deck, changes) => deck && changes.reduce(applyChangeToDeck, deck),
);

export const selectFavourites = createSelector(
  [(state: RootState) => state.favourites.data, selectQueuedChanges],
  (favourites, changes) => changes.reduce(applyChangeToFavourites, favourites ?? []),
);

export const selectSavedInsights = createSelector(
  [(state: RootState) => state.savedInsights.data, selectQueuedChanges],
  (insights, changes) => changes.reduce(applyChangeToSavedInsights, insights ?? []),
);

export const selectApplications = createSelector(
  [(state: RootState) => state.applications.data, selectQueuedChanges],
  (applications, changes) => changes.reduce(applyChangeToApplications, applications ?? []),
);

const selectFavouriteJobIds = createSelector(
  [selectFavourites],
  (favourites) => new Set(favourites.map(({ jobId }) => jobId)),
);

const selectSavedInsightKeys = createSelector(
  [selectSavedInsights],
  (insights) => new Set(insights.map(getInsightKey)),
);

const selectApplicationsByJobId = createSelector(
  [selectApplications],
  (applications) => new Map(applications.map((application) => [application.jobId, application])),
);

export function selectIsFavourite(state: RootState, jobId: string): boolean {
  return selectFavouriteJobIds(state).has(jobId);
}

export function selectIsInsightSaved(state: RootState, insight: InsightKey): boolean {
  return selectSavedInsightKeys(state).has(getInsightKey(insight));
}

export function selectApplication(state: RootState, jobId: string): Application | undefined {
  return selectApplicationsByJobId(state).get(jobId);
}
