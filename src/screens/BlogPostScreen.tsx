import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function BlogPostScreen({ navigation }: RootScreenProps<'BlogPost'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Blog post" onBack={navigation.goBack} />
    </Screen>
  );
}
