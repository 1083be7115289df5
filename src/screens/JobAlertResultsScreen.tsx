import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function JobAlertResultsScreen({ navigation }: RootScreenProps<'JobAlertResults'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Job alert results" onBack={navigation.goBack} />
    </Screen>
  );
}
