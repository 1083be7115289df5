import { baseApi } from './api/baseApi';
import { appBackgrounded, connectionLost, selectIsAppFocused, selectIsOnline } from './deviceStatus';
import type { AppThunk } from './types';

/** Empties RTK Query's cache. `resetApiState` alone would also set the online and focused flags to true. */
export function resetQueries(): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    dispatch(baseApi.util.resetApiState());
    if (!selectIsOnline(previousState)) dispatch(connectionLost());
    if (!selectIsAppFocused(previousState)) dispatch(appBackgrounded());
  };
}
