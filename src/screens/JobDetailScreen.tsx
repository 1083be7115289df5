import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function JobDetailScreen({ navigation }: RootScreenProps<'JobDetail'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Job detail" onBack={navigation.goBack} />
    </Screen>
  );
}
