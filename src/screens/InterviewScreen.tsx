import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function InterviewScreen({ navigation }: RootScreenProps<'Interview'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Interview" onBack={navigation.goBack} />
    </Screen>
  );
}
