import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { Profile } from '../../services/api/types';
import { profileApi } from '../api/profileEndpoints';
import { cacheDiscarded } from './createCacheSlice';

interface ProfileState {
  /** undefined until the first response; null before onboarding. */
  data?: Profile | null;
  /** True when a save finished after the latest read started, so that read's response may predate it. */
  isReadStale: boolean;
  isNotificationPromptPending: boolean;
}

const initialState: ProfileState = { isReadStale: false, isNotificationPromptPending: false };

const { getProfile, saveProfile, saveVisibility } = profileApi.endpoints;

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    notificationPromptAnswered(state) {
      state.isNotificationPromptPending = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheDiscarded, () => initialState)
      .addMatcher(getProfile.matchPending, (state) => {
        state.isReadStale = false;
      })
      .addMatcher(getProfile.matchFulfilled, (state, { payload }) => {
        if (!state.isReadStale) state.data = payload;
      })
      .addMatcher(
        isAnyOf(saveProfile.matchFulfilled, saveVisibility.matchFulfilled),
        (state, { payload }) => {
          if (state.data === null) state.isNotificationPromptPending = true;
          state.data = payload;
          state.isReadStale = true;
        },
      ),
});

export const { notificationPromptAnswered } = profileSlice.actions;
