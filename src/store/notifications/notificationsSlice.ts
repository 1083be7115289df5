import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermissionStatus } from '../../services/notificationPermissions';
import { notificationApi } from '../api/notificationEndpoints';

interface NotificationsState {
  /** null until the system permission has been read. */
  permissionStatus: NotificationPermissionStatus | null;
  /** True when a token is registered with a server that has a push gateway; null until that is known. */
  canReceivePush: boolean | null;
  /** True from the start of a registration, whose response can be lost, until the token is removed. */
  hasSentPushToken: boolean;
}

const initialState: NotificationsState = {
  permissionStatus: null,
  canReceivePush: null,
  hasSentPushToken: false,
};

const { savePushToken, deletePushToken } = notificationApi.endpoints;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionStatusRead(state, { payload }: PayloadAction<NotificationPermissionStatus>) {
      state.permissionStatus = payload;
    },
    pushTokenUnavailable(state) {
      state.canReceivePush = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(savePushToken.matchPending, (state) => {
        state.hasSentPushToken = true;
      })
      .addMatcher(savePushToken.matchFulfilled, (state, { payload }) => {
        state.canReceivePush = payload.isDeliveryConfigured;
      })
      .addMatcher(savePushToken.matchRejected, (state) => {
        // A failed request leaves an earlier registration in force.
        state.canReceivePush ??= false;
      })
      .addMatcher(deletePushToken.matchFulfilled, (state) => {
        state.hasSentPushToken = false;
      }),
  selectors: {
    selectNotificationPermission: (state) => state.permissionStatus,
    selectCanReceivePush: (state) => state.canReceivePush,
  },
});

export const { permissionStatusRead, pushTokenUnavailable } = notificationsSlice.actions;
export const { selectNotificationPermission, selectCanReceivePush } = notificationsSlice.selectors;
