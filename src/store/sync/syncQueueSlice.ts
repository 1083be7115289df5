import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Change } from './changes';

interface SyncQueueState {
  /** Unsent changes, oldest first. They outlive the session, so that their user loses none. */
  changesByUserId: Record<string, Change[] | undefined>;
}

export interface QueueEntry {
  userId: string;
  change: Change;
}

const initialState: SyncQueueState = { changesByUserId: {} };

function removeOldestChange(
  { changesByUserId }: SyncQueueState,
  { payload }: PayloadAction<QueueEntry>,
): void {
  const changes = changesByUserId[payload.userId];
  changes?.shift();
  if (changes?.length === 0) delete changesByUserId[payload.userId];
}

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    changeQueued({ changesByUserId }, { payload }: PayloadAction<QueueEntry>) {
      (changesByUserId[payload.userId] ??= []).push(payload.change);
    },
    changeAcknowledged: removeOldestChange,
    changeRejected: removeOldestChange,
    queueDiscarded({ changesByUserId }, { payload: userId }: PayloadAction<string>) {
      delete changesByUserId[userId];
    },
  },
});

export const { changeQueued, changeAcknowledged, changeRejected, queueDiscarded } = syncQueueSlice.actions;

const REQUIRED_FIELD_BY_TYPE: Record<Change['type'], string> = {
  saveFavourite: 'favourite',
  deleteFavourite: 'jobId',
  saveInsight: 'savedInsight',
  deleteSavedInsight: 'itemId',
  saveCardState: 'card',
  saveApplication: 'job',
  deleteApplication: 'jobId',
};

export function isValidSyncQueue({ changesByUserId }: SyncQueueState): boolean {
  return Object.values(changesByUserId).every(
    (changes) =>
      Array.isArray(changes) &&
      changes.every((change) => change?.type && Reflect.get(change, REQUIRED_FIELD_BY_TYPE[change.type])),
  );
}
