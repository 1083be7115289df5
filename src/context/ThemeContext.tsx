import { createContext, useContext, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';
import { themes, type ColorScheme, type Theme, type ThemeMode } from '../theme';

const ThemeContext = createContext<Theme>(themes.light);

/** Provides the theme for `mode`, and applies `mode` to native views such as the keyboard and share sheet. */
export function ThemeProvider({ mode, children }: PropsWithChildren<{ mode: ThemeMode }>): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  }, [mode]);

  return <ThemeScope colorScheme={mode === 'system' ? systemColorScheme : mode}>{children}</ThemeScope>;
}

/** Fixes the colour scheme of one subtree, such as the controls over a camera preview. */
export function ThemeScope({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme }>): ReactElement {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one StyleSheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
