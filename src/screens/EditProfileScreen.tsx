import type { ReactElement } from 'react';

import { ProfileEditor } from '../components/profile/ProfileEditor';
import { useProfile } from '../hooks/useProfile';
import type { RootScreenProps } from '../navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement | undefined {
  const { data: profile } = useProfile();

  return profile && <ProfileEditor profile={profile} onClose={navigation.goBack} />;
}
