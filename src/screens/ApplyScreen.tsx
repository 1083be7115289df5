import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function ApplyScreen({ navigation }: RootScreenProps<'Apply'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Apply" onBack={navigation.goBack} />
    </Screen>
  );
}
