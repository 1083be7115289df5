import { Platform } from 'react-native';

import { notificationApi } from '../api/notificationEndpoints';
import type { AppThunk } from '../types';
import { permissionStatusRead, pushTokenUnavailable } from './notificationsSlice';

const { savePushToken, deletePushToken } = notificationApi.endpoints;

/** Reads the system permission, then registers or removes this session's push token to match it. */
export function syncNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const status = await services.notificationPermissions.getStatus();
    dispatch(permissionStatusRead(status));

    const token = status === 'granted' ? await services.pushService.getToken() : null;
    if (token !== null) {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await dispatch(savePushToken.initiate({ token, platform }, { track: false }));
      return;
    }

    dispatch(pushTokenUnavailable());
    if (getState().notifications.hasSentPushToken) {
      await dispatch(deletePushToken.initiate(undefined, { track: false }));
    }
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.pushService.requestPermission();
    await dispatch(syncNotificationPermission());
  };
}
