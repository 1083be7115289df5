import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { BackHandler } from 'react-native';

import type { BrowserLocation, BrowserViewHandle, BrowserViewProps } from '../services/inAppBrowser';

interface BrowserPage extends BrowserLocation {
  /** A fraction from 0 to 1. */
  progress: number;
  hasError: boolean;
  hasInteracted: boolean;
  viewProps: BrowserViewProps;
  goBack: () => void;
  reloadPage: () => void;
}

/** The state of one in-app browser view. Android's back button goes through its history first. */
export function useBrowserPage(initialUrl: string): BrowserPage {
  const viewRef = useRef<BrowserViewHandle>(null);
  const [location, setLocation] = useState<BrowserLocation>({ url: initialUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasError, setHasError] = useState(false);
  const [hasInteracted, setHasInteracted] = useState(false);
  const recordInteraction = useCallback(() => setHasInteracted(true), []);

  const goBack = useCallback(() => {
    setHasError(false);
    viewRef.current?.goBack();
  }, []);

  function reloadPage(): void {
    setHasError(false);
    setProgress(0);
    viewRef.current?.reloadPage();
  }

  useFocusEffect(
    useCallback(() => {
      if (!location.canGoBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [location.canGoBack, goBack]),
  );

  return {
    ...location,
    progress,
    hasError,
    hasInteracted,
    goBack,
    reloadPage,
    viewProps: {
      ref: viewRef,
      initialUrl,
      onLocationChange: setLocation,
      onProgress: setProgress,
      onInteraction: recordInteraction,
      onError: () => setHasError(true),
    },
  };
}
