import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useNewUnlockCount } from '../../hooks/useUnlocks';
import { Badge, MenuGroup, MenuRow } from '../ui';

export function ProfileMenu({ isVisibleToRecruiters }: { isVisibleToRecruiters: boolean }): ReactElement {
  const navigation = useRootNavigation();
  const newUnlockCount = useNewUnlockCount();

  return (
    <MenuGroup>
      <MenuRow
        icon="lock-open-outline"
        label="Profile views / unlocks"
        accessory={newUnlockCount > 0 && <Badge label={`${newUnlockCount} new`} tone="danger" />}
        onPress={() => navigation.navigate('Unlocks')}
      />
      <MenuRow icon="document-text-outline" label="CV tips" onPress={() => navigation.navigate('CvTips')} />
      <MenuRow
        icon="notifications-outline"
        label="Job alerts"
        onPress={() => navigation.navigate('JobAlerts')}
      />
      <MenuRow
        icon={isVisibleToRecruiters ? 'eye-outline' : 'eye-off-outline'}
        label="Who can see me"
        accessory={!isVisibleToRecruiters && <Badge label="No one" />}
        onPress={() => navigation.navigate('Visibility')}
      />
      <MenuRow icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </MenuGroup>
  );
}
