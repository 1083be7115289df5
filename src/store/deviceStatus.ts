import { AppState } from 'react-native';

import { refreshConnectivity, subscribeToConnectivity } from '../services/connectivity';
import { baseApi } from './api/baseApi';
import type { RootState } from './rootReducer';
import type { AppThunk } from './types';

// RTK Query stores both flags, and refetches subscribed queries when either becomes true.
export const {
  onOnline: connectionRestored,
  onOffline: connectionLost,
  onFocus: appFocused,
  onFocusLost: appBackgrounded,
} = baseApi.internalActions;

export function selectIsOnline(state: RootState): boolean {
  return state.api.config.online;
}

export function selectIsAppFocused(state: RootState): boolean {
  return state.api.config.focused;
}

/** Feeds connectivity and foreground changes to the store. Returns the unsubscribe function. */
export function watchDeviceStatus(): AppThunk<() => void> {
  return (dispatch, getState, { services }) => {
    const unsubscribeFromConnectivity = subscribeToConnectivity(services.apiUrl, (isOnline) => {
      if (isOnline !== selectIsOnline(getState()))
        dispatch(isOnline ? connectionRestored() : connectionLost());
    });
    // iOS is `inactive` behind a system prompt, which is no reason to refetch.
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') dispatch(appBackgrounded());
      if (status === 'active' && !selectIsAppFocused(getState())) {
        refreshConnectivity();
        dispatch(appFocused());
      }
    });

    return () => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  };
}
