import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { SignedInEffects } from '../components/app/SignedInEffects';
import { discardCachedData } from '../store/cache/discardCachedData';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSessionStage } from '../store/sessionStage';
import { RootStack } from './RootStack';
import type { RootParamList } from './types';
import { useDeepLinks } from './useDeepLinks';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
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

  function resetAfterError(): void {
    setHasTabsRoute(false);
    dispatch(discardCachedData());
  }

  return (
    <ErrorBoundary onReset={resetAfterError}>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        onReady={updateHasTabsRoute}
        onStateChange={updateHasTabsRoute}
      >
        <RootStack stage={stage} />
        {canNavigate && <SignedInEffects />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
