import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { cacheReducers } from './cache/cacheReducers';
import { newUnlocksSlice } from './notifications/newUnlocksSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { persistSlice, persistUserSlice } from './persistence';
import { recentJobsSlice } from './recentJobsSlice';
import { recentSearchesSlice } from './recentSearchesSlice';
import { playbackProgressSlice } from './playbackProgressSlice';
import { sessionSlice } from './sessionSlice';
import { isValidSettings, settingsSlice } from './settingsSlice';
import { isValidSyncQueue, syncQueueSlice } from './sync/syncQueueSlice';
import { videoPromptsSlice } from './video-cv/promptsSlice';
import { isValidVideoUpload, videoUploadSlice } from './video-cv/uploadSlice';

export const rootReducer = combineReducers({
  api: baseApi.reducer,
  ...cacheReducers,
  newUnlocks: persistUserSlice(newUnlocksSlice),
  notifications: persistUserSlice(notificationsSlice, { fields: ['hasSentPushToken'] }),
  recentJobs: persistUserSlice(recentJobsSlice),
  recentSearches: persistUserSlice(recentSearchesSlice),
  playbackProgress: persistUserSlice(playbackProgressSlice),
  session: persistSlice(sessionSlice, { fields: ['userId'] }),
  settings: persistSlice(settingsSlice, { isValid: isValidSettings }),
  syncQueue: persistSlice(syncQueueSlice, { isValid: isValidSyncQueue }),
  videoPrompts: persistUserSlice(videoPromptsSlice),
  videoUpload: persistUserSlice(videoUploadSlice, { isValid: isValidVideoUpload }),
});

export type RootState = ReturnType<typeof rootReducer>;
