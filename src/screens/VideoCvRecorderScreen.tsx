import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function VideoCvRecorderScreen({ navigation }: RootScreenProps<'VideoCvRecorder'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Video CV recorder" onBack={navigation.goBack} />
    </Screen>
  );
}
