import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Edit profile" onBack={navigation.goBack} />
    </Screen>
  );
}
