import { createSlice } from '@reduxjs/toolkit';

import { unlockApi } from '../api/unlockEndpoints';

interface NewUnlocksState {
  /** Unlocks marked as seen since the last visit to Unlocks, which the server no longer distinguishes. */
  unlockIds: string[];
}

const initialState: NewUnlocksState = { unlockIds: [] };

export const newUnlocksSlice = createSlice({
  name: 'newUnlocks',
  initialState,
  reducers: {
    unlocksVisited: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addMatcher(unlockApi.endpoints.markUnlocksSeen.matchPending, (state, { meta }) => {
      state.unlockIds = [...new Set([...state.unlockIds, ...meta.arg.originalArgs])];
    }),
});

export const { unlocksVisited } = newUnlocksSlice.actions;
