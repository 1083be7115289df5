import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SignedInEffects } from '../components/app/SignedInEffects';
import { useAppSelector } from '../store/hooks';
import { selectSessionStage } from '../store/sessionStage';
import { RootStack } from './RootStack';
import type { RootParamList } from './types';
import { useDeepLinks } from './useDeepLinks';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<RootParamList>();
  const stage = useAppSelector(selectSessionStage);
  // The navigation state receives a stage's routes one render after the stage changes.
  const [hasTabsRoute, setHasTabsRoute] = useState(false);
  const canNavigate = stage === 'ready' && hasTabsRoute;

  useDeepLinks(navigation, canNavigate);

  function updateHasTabsRoute(): void {
    setHasTabsRoute(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={updateHasTabsRoute}
      onStateChange={updateHasTabsRoute}
    >
      <RootStack stage={stage} />
      {canNavigate && <SignedInEffects />}
    </NavigationContainer>
  );
}
