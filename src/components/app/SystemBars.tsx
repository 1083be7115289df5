import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useTheme } from '../../context/ThemeContext';

/** Applies the theme to the status bar, and to the window that shows behind screen transitions. */
export function SystemBars(): ReactElement {
  const { colorScheme, colors } = useTheme();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
