import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useAppDispatch } from '../../store/hooks';
import { requestNotificationPermission } from '../../store/notifications/notificationThunks';
import { Banner } from '../ui';

export function NotificationPermissionNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permissionStatus = useNotificationPermission();

  if (permissionStatus === 'undetermined') {
    return (
      <Banner
        icon="notifications"
        message="Notifications are off for GradDeck."
        action={{ label: 'Turn on', onPress: () => dispatch(requestNotificationPermission()) }}
      />
    );
  }

  if (permissionStatus === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message="Your phone is blocking our notifications."
        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
      />
    );
  }

  return null;
}
