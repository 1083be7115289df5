/** Colours for artwork, video and the camera, which look the same in both colour schemes. */
const fixedColors = {
  highlight: '#FFC83D',
  onHighlight: '#0E1A2F',
  mediaBackground: '#070E1A',
  mediaScrim: 'rgba(7, 14, 26, 0.64)',
  onMedia: '#FFFFFF',
  onMediaSecondary: '#C9D4E4',
  onMediaTint: 'rgba(255, 255, 255, 0.22)',
  onMediaFaint: 'rgba(255, 255, 255, 0.09)',
  recording: '#FF4D6D',
  mutedMonogram: '#626C7A',
};

export const lightColors = {
  ...fixedColors,
  background: '#F5F8FC',
  surface: '#FFFFFF',
  surfaceSubtle: '#EDF2F8',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#E9EDF3',
  divider: '#DFE7F1',
  controlOutline: '#8493A9',
  textPrimary: '#0E1A2F',
  textSecondary: '#55657D',
  accent: '#086CC0',
  accentTint: '#E6F3FE',
  onAccent: '#FFFFFF',
  danger: '#C81E4B',
  dangerTint: '#FDEBF0',
  success: '#13753F',
  successTint: '#E4F6EA',
  warning: '#925400',
  warningTint: '#FFF3D6',
  video: '#6337D6',
  videoTint: '#F0EAFE',
  inverseSurface: '#0E1A2F',
  inverseText: '#F0F5FB',
  inverseAccent: '#5CBDFA',
  backdrop: 'rgba(14, 26, 47, 0.48)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0C1526',
  surface: '#172338',
  surfaceSubtle: '#22314A',
  surfaceRaised: '#384B6C',
  surfaceMuted: '#121B2C',
  divider: '#2B3B57',
  controlOutline: '#6B7D99',
  textPrimary: '#F0F5FB',
  textSecondary: '#9DACC3',
  accent: '#5CBDFA',
  accentTint: '#12324F',
  onAccent: '#06213A',
  danger: '#FF8FA9',
  dangerTint: '#44192A',
  success: '#6BD99A',
  successTint: '#123524',
  warning: '#FFCB66',
  warningTint: '#3D2E0E',
  video: '#BFA8FF',
  videoTint: '#2C2253',
  inverseSurface: '#F0F5FB',
  inverseText: '#0E1A2F',
  inverseAccent: '#086CC0',
  backdrop: 'rgba(2, 6, 14, 0.72)',
};

/** Pairs of foreground and background colours with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceSubtle' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  video: { foreground: 'video', background: 'videoTint' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** Each gradient runs from its dark stop to its light stop. */
export const gradients = {
  blue: ['#0A5BC4', '#2BB3F3'],
  violet: ['#5B34D1', '#A884FA'],
  green: ['#0A7A62', '#43CF9A'],
  orange: ['#E8622C', '#FFC24B'],
  pink: ['#C92A6B', '#FB8AA6'],
  navy: ['#14294D', '#3567AE'],
} as const;

export type GradientName = keyof typeof gradients;

/** Backgrounds for initials in the `onMedia` colour. */
export const monogramColors = ['#0A5BC4', '#5B34D1', '#0A7A62', '#C2481A', '#C92A6B', '#274A86', '#0B7285'];
