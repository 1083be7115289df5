import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function JobAlertsScreen({ navigation }: RootScreenProps<'JobAlerts'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Job alerts" onBack={navigation.goBack} />
    </Screen>
  );
}
