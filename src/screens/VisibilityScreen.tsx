import type { ReactElement } from 'react';

import { InfoRow } from '../components/profile/InfoRow';
import { VisibilitySwitch } from '../components/profile/VisibilitySwitch';
import { QueryNotice } from '../components/query';
import { BackHeader, ContentScrollView, MenuGroup, MenuRow, Screen } from '../components/ui';
import { useProfile } from '../hooks/useProfile';
import type { RootScreenProps } from '../navigation/types';

export function VisibilityScreen({ navigation }: RootScreenProps<'Visibility'>): ReactElement {
  const profileQuery = useProfile();

  return (
    <Screen>
      <BackHeader title="Who can see me" onBack={navigation.goBack} />
      <ContentScrollView>
        <QueryNotice
          query={profileQuery}
          contentName="your profile"
          offlineMessage="Offline. Reconnect to change this."
        />
        <MenuGroup>
          {profileQuery.data && <VisibilitySwitch isVisible={profileQuery.data.isVisibleToRecruiters} />}
          <MenuRow
            label="Hidden companies"
            description="They can never find or unlock your profile."
            onPress={() => navigation.navigate('HiddenCompanies')}
          />
        </MenuGroup>
        <MenuGroup title="What recruiters see while this is on">
          <InfoRow
            icon="search-outline"
            label="Before an unlock"
            description="Your studies, status, topics and location, without your name."
          />
          <InfoRow
            icon="lock-open-outline"
            tone="video"
            label="After an unlock"
            description="Your name, video CV and, once you’ve confirmed it, your email address."
          />
          <InfoRow
            icon="shield-checkmark-outline"
            tone="success"
            label="Never"
            description="Your saved jobs, applications, notes or searches."
          />
        </MenuGroup>
      </ContentScrollView>
    </Screen>
  );
}
