import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { IdentityCard } from '../components/profile/IdentityCard';
import { ProfileMenu } from '../components/profile/ProfileMenu';
import { UnconfirmedEmailNotice } from '../components/profile/UnconfirmedEmailNotice';
import { QueryNotice } from '../components/query';
import { ContentScrollView, LargeTitleHeader, Screen } from '../components/ui';
import { VideoCvTile } from '../components/video-cv/VideoCvTile';
import { useAccount } from '../hooks/useAccount';
import { useProfile } from '../hooks/useProfile';
import { useRefreshControl } from '../hooks/useRefreshControl';
import type { TabScreenProps } from '../navigation/types';
import { baseApi } from '../store/api/baseApi';
import { useAppDispatch } from '../store/hooks';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const dispatch = useAppDispatch();
  const profileQuery = useProfile();
  const { data: account, refetch: refetchAccount } = useAccount();
  const profile = profileQuery.data;
  const scrollViewRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(() => {
    dispatch(baseApi.util.invalidateTags(['Unlocks', 'VideoCvs']));
    return Promise.all([profileQuery.refetch(), refetchAccount()]);
  });
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <LargeTitleHeader title="Profile" />
      {profile && (
        <ContentScrollView ref={scrollViewRef} testID="profile-content" refreshControl={refreshControl}>
          <QueryNotice
            query={profileQuery}
            contentName="your profile"
            offlineMessage="Offline. Showing your saved profile."
          />
          <IdentityCard profile={profile} onEdit={() => navigation.navigate('EditProfile')} />
          {account && !account.isEmailConfirmed && <UnconfirmedEmailNotice email={account.email} />}
          <VideoCvTile />
          <ProfileMenu isVisibleToRecruiters={profile.isVisibleToRecruiters} />
        </ContentScrollView>
      )}
    </Screen>
  );
}
