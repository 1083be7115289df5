import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

export function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();

  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [colorScheme, colors],
  );
}
