import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function CvTipsScreen({ navigation }: RootScreenProps<'CvTips'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="CV tips" onBack={navigation.goBack} />
    </Screen>
  );
}
