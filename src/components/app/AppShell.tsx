import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { ThemeProvider } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/sessionSlice';
import { fontAssets } from '../../theme';
import { ToastHost } from '../ui/ToastHost';
import { SystemBars } from './SystemBars';

/** Holds the splash screen until the fonts and stored state are ready, then shows `children` in the theme. */
export function AppShell({ children }: PropsWithChildren): ReactElement | null {
  const [appearance] = useSetting('appearance');
  const isSessionRestored = useAppSelector((state) => selectSessionStatus(state) !== 'restoring');
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ThemeProvider mode={appearance}>
      <SystemBars />
      {children}
      <ToastHost />
    </ThemeProvider>
  );
}
