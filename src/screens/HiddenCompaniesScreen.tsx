import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function HiddenCompaniesScreen({ navigation }: RootScreenProps<'HiddenCompanies'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Hidden companies" onBack={navigation.goBack} />
    </Screen>
  );
}
