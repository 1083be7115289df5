import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Settings" onBack={navigation.goBack} />
    </Screen>
  );
}
