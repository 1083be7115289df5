import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function NewsSwipeScreen({ navigation }: RootScreenProps<'NewsSwipe'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="News swipe" onBack={navigation.goBack} />
    </Screen>
  );
}
