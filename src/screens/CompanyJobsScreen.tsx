import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function CompanyJobsScreen({ navigation }: RootScreenProps<'CompanyJobs'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Company jobs" onBack={navigation.goBack} />
    </Screen>
  );
}
