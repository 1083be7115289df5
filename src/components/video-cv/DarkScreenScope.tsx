import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';

import { ThemeScope } from '../../context/ThemeContext';

/** Gives a screen and its status bar the dark scheme, whatever the user's appearance setting. */
export function DarkScreenScope({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();

  return (
    <ThemeScope colorScheme="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeScope>
  );
}
