import { useEffect } from 'react';

import type { NotificationPermissionStatus } from '../services/notificationPermissions';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectNotificationPermission } from '../store/notifications/notificationsSlice';
import { syncNotificationPermission } from '../store/notifications/notificationThunks';
import { useIsAppFocused } from './useIsAppFocused';
import { useIsOnline } from './useIsOnline';

/** Returns null until the system permission has been read. */
export function useNotificationPermission(): NotificationPermissionStatus | null {
  return useAppSelector(selectNotificationPermission);
}

/** Keeps the permission and the push token current. Both can change while the app is in the background. */
export function useNotificationPermissionSync(): void {
  const dispatch = useAppDispatch();
  const isAppFocused = useIsAppFocused();
  const isOnline = useIsOnline();

  // isOnline is a dependency so that reconnection repeats a request that failed.
  useEffect(() => {
    if (isAppFocused) void dispatch(syncNotificationPermission());
  }, [dispatch, isAppFocused, isOnline]);
}
