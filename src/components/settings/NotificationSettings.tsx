import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePushPreferences } from '../../hooks/usePushPreferences';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector } from '../../store/hooks';
import { selectCanReceivePush } from '../../store/notifications/notificationsSlice';
import { QueryNotice } from '../query';
import { Banner, MenuGroup, SwitchRow } from '../ui';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

/** Without the system permission, every switch shows as off but keeps its stored value. */
export function NotificationSettings(): ReactElement {
  const isOnline = useIsOnline();
  const isPermitted = useNotificationPermission() === 'granted';
  const canReceivePush = useAppSelector(selectCanReceivePush);
  const { query, canChange, changePreferences } = usePushPreferences();
  const [isDeckAlertEnabled, setIsDeckAlertEnabled] = useSetting('isDeckAlertEnabled');
  const [isDeadlineReminderEnabled, setIsDeadlineReminderEnabled] = useSetting('isDeadlineReminderEnabled');

  return (
    <>
      <QueryNotice
        query={query}
        contentName="your alert settings"
        offlineMessage="Offline. Some settings need a connection."
      />
      <NotificationPermissionNotice />
      <MenuGroup title="Notifications">
        <SwitchRow
          icon="lock-open-outline"
          label="Unlock alerts"
          description="When a company unlocks your profile"
          value={isPermitted && query.data?.isUnlockAlertEnabled === true}
          disabled={!isPermitted || !canChange}
          onValueChange={(isUnlockAlertEnabled) => changePreferences({ isUnlockAlertEnabled })}
        />
        <SwitchRow
          icon="search-outline"
          label="Job alerts"
          description="New jobs for your searches"
          value={isPermitted && query.data?.isJobAlertEnabled === true}
          disabled={!isPermitted || !canChange}
          onValueChange={(isJobAlertEnabled) => changePreferences({ isJobAlertEnabled })}
        />
        <SwitchRow
          icon="albums-outline"
          label="Daily deck"
          description="Every morning at 9:00"
          value={isPermitted && isDeckAlertEnabled}
          disabled={!isPermitted}
          onValueChange={setIsDeckAlertEnabled}
        />
        <SwitchRow
          icon="time-outline"
          label="Deadline reminders"
          description="Before a saved job closes"
          value={isPermitted && isDeadlineReminderEnabled}
          disabled={!isPermitted}
          onValueChange={setIsDeadlineReminderEnabled}
        />
      </MenuGroup>
      {isPermitted && isOnline && canReceivePush === false && (
        <Banner message="We can’t send unlock or job alerts to this phone at the moment. You’ll still find them on the Profile tab." />
      )}
    </>
  );
}
