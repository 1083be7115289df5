import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SessionStage } from '../store/sessionStage';
import { screenLoaders } from './screenLoaders';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootStack({ stage }: { stage: SessionStage }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group screenOptions={{ animation: 'fade' }}>
        {stage === 'signedOut' && <Stack.Screen name="Welcome" getComponent={screenLoaders.Welcome} />}
        {stage === 'loadingProfile' && (
          <Stack.Screen name="ProfileLoading" getComponent={screenLoaders.ProfileLoading} />
        )}
        {stage === 'onboarding' && <Stack.Screen name="Onboarding" getComponent={screenLoaders.Onboarding} />}
        {stage === 'notificationPrompt' && (
          <Stack.Screen name="NotificationPrompt" getComponent={screenLoaders.NotificationPrompt} />
        )}
        {stage === 'ready' && <Stack.Screen name="Tabs" component={TabNavigator} />}
      </Stack.Group>
      {stage === 'ready' && (
        <>
          <Stack.Screen name="JobDetail" getComponent={screenLoaders.JobDetail} />
          <Stack.Screen name="CompanyJobs" getComponent={screenLoaders.CompanyJobs} />
          <Stack.Screen name="Interview" getComponent={screenLoaders.Interview} />
          <Stack.Screen name="BlogPost" getComponent={screenLoaders.BlogPost} />
          <Stack.Screen name="NewsArticle" getComponent={screenLoaders.NewsArticle} />
          <Stack.Screen name="CvTips" getComponent={screenLoaders.CvTips} />
          <Stack.Screen name="EditProfile" getComponent={screenLoaders.EditProfile} />
          <Stack.Screen name="Visibility" getComponent={screenLoaders.Visibility} />
          <Stack.Screen name="HiddenCompanies" getComponent={screenLoaders.HiddenCompanies} />
          <Stack.Screen name="Settings" getComponent={screenLoaders.Settings} />
          <Stack.Screen name="Credits" getComponent={screenLoaders.Credits} />
          <Stack.Screen name="Unlocks" getComponent={screenLoaders.Unlocks} />
          <Stack.Screen name="JobAlerts" getComponent={screenLoaders.JobAlerts} />
          <Stack.Screen name="JobAlertResults" getComponent={screenLoaders.JobAlertResults} />
          {/* Not native modals, which iOS presents above the toast. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
            <Stack.Screen name="Apply" getComponent={screenLoaders.Apply} />
            <Stack.Screen name="NewsSwipe" getComponent={screenLoaders.NewsSwipe} />
            <Stack.Screen name="VideoCvRecorder" getComponent={screenLoaders.VideoCvRecorder} />
            <Stack.Screen name="VideoCvPlayer" getComponent={screenLoaders.VideoCvPlayer} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
