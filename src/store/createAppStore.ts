import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createApiClient } from '../services/api/apiClient';
import type { Services } from '../services/services';
import { baseApi } from './api/baseApi';
import { appBackgrounded, watchDeviceStatus } from './deviceStatus';
import { addRevocationListener } from './revocationListener';
import { rootReducer, type RootState } from './rootReducer';
import { expireSession, restoreSession } from './sessionThunks';
import { addSharedFilesListener } from './sharedFilesListener';
import { addSyncListener } from './sync/syncListener';
import type { ThunkExtra } from './thunkExtra';
import { addTimeZoneListener } from './timeZoneListener';
import type { AppDispatch, AppStore } from './types';
import { addVideoUploadListener } from './video-cv/uploadListener';

interface AppStoreHandle {
  store: AppStore;
  /** Starts the background work. The returned function stops it and writes any unsaved state. */
  startListeners: () => () => void;
}

export function createAppStore(services: Services): AppStoreHandle {
  const apiClient = createApiClient({
    apiUrl: services.apiUrl,
    tokenStorage: services.tokenStorage,
    onSessionExpired: () => void store.dispatch(expireSession()),
  });
  const extra: ThunkExtra = { apiClient, services };
  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({ extra });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse the whole state on every action, which is slow with full Saved lists.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware),
    // By default, a response would render one animation frame later.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({
        autoBatch: { type: 'callback', queueNotification: (notify) => void Promise.resolve().then(notify) },
      }),
  });
  const persistor = persistStore(store, null, () => void store.dispatch(restoreSession()));

  function startListeners(): () => void {
    addSyncListener(startListening);
    addTimeZoneListener(startListening);
    addRevocationListener(startListening);
    addVideoUploadListener(startListening);
    addSharedFilesListener(startListening);
    // redux-persist writes on a timer, which does not run in a suspended app.
    startListening({ actionCreator: appBackgrounded, effect: () => persistor.flush() });
    const stopWatchingDeviceStatus = store.dispatch(watchDeviceStatus());

    return () => {
      stopWatchingDeviceStatus();
      clearListeners();
      store.dispatch(baseApi.util.resetApiState());
      void persistor.flush();
    };
  }

  return { store, startListeners };
}
