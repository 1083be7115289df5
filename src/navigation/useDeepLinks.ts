import type { NavigationAction, NavigationContainerRef } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useRef, useState } from 'react';

import { getDeepLinkAction } from './linking';
import type { RootParamList } from './types';

/**
 * Opens the latest deep link once `canNavigate` is true. React Navigation's `linking` option would
 * drop a link that arrives before sign-in, when its route does not exist.
 */
export function useDeepLinks(navigation: NavigationContainerRef<RootParamList>, canNavigate: boolean): void {
  const [linkAction, setLinkAction] = useState<NavigationAction>();
  const dispatchedActionRef = useRef<NavigationAction>(undefined);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const action = url && getDeepLinkAction(url);
      if (action) setLinkAction(action);
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (canNavigate && linkAction && linkAction !== dispatchedActionRef.current) {
      dispatchedActionRef.current = linkAction;
      navigation.dispatch(linkAction);
    }
  }, [canNavigate, linkAction, navigation]);
}
