import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_500Medium_Italic } from '@expo-google-fonts/plus-jakarta-sans/500Medium_Italic';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_500Medium_Italic,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

/** Each font file is its own family, so styles set `fontFamily` and never `fontWeight` or `fontStyle`. */
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  mediumItalic: 'PlusJakartaSans_500Medium_Italic',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

export const typography = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  reader: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 28 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** The limit for text in a fixed area, such as a header or an action bar. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

/** Larger styles grow less, which keeps the styles in the same order of size. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  heading: 1.6,
  subheading: 1.8,
};
