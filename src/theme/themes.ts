import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';
export type ThemeMode = ColorScheme | 'system';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; control: string; raised: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    shadows: {
      card: '0 2px 10px rgba(14, 26, 47, 0.06)',
      control: '0 1px 4px rgba(14, 26, 47, 0.14)',
      raised: '0 8px 20px rgba(14, 26, 47, 0.14)',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    shadows: {
      card: '0 2px 10px rgba(0, 0, 0, 0.16)',
      control: '0 1px 4px rgba(0, 0, 0, 0.28)',
      raised: '0 8px 20px rgba(0, 0, 0, 0.3)',
    },
  },
};
