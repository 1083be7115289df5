import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function VisibilityScreen({ navigation }: RootScreenProps<'Visibility'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Visibility" onBack={navigation.goBack} />
    </Screen>
  );
}
