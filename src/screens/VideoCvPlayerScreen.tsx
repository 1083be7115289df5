import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function VideoCvPlayerScreen({ navigation }: RootScreenProps<'VideoCvPlayer'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Video CV player" onBack={navigation.goBack} />
    </Screen>
  );
}
