import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../components/query';
import { ContentScrollView, EmptyState, Screen, Spinner, TextLink } from '../components/ui';
import { hasQueryFailed } from '../hooks/queryState';
import { useProfile } from '../hooks/useProfile';
import { useSignOut } from '../hooks/useSession';
import { spacing } from '../theme';

/** Shown after sign-in, until the profile's response decides between onboarding and the tabs. */
export function ProfileLoadingScreen(): ReactElement {
  const profileQuery = useProfile();
  const signOut = useSignOut();

  return (
    <Screen>
      <View style={styles.header}>
        {hasQueryFailed(profileQuery) && <TextLink label="Sign out" onPress={signOut} />}
      </View>
      <QueryView
        query={profileQuery}
        contentName="your profile"
        skeleton={
          <ContentScrollView>
            <EmptyState icon="school" title="Just a moment" message="We’re getting your profile ready.">
              <Spinner label="Loading your profile" />
            </EmptyState>
          </ContentScrollView>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.gutter },
});
