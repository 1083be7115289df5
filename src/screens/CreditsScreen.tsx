import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Credits" onBack={navigation.goBack} />
    </Screen>
  );
}
