import { monogramColors, themes, tones, type ColorPair } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES = ['background', 'surface', 'surfaceSubtle', 'surfaceMuted'] as const;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'danger'] as const;
const TEXT_PAIRS: ColorPair[] = [
  ...SURFACES.flatMap((background) => TEXT_COLORS.map((foreground) => ({ foreground, background }))),
  ...Object.values(tones).filter((tone) => tone !== tones.neutral),
  { foreground: 'textPrimary', background: 'surfaceRaised' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onAccent', background: 'danger' },
  { foreground: 'inverseText', background: 'inverseSurface' },
  { foreground: 'inverseAccent', background: 'inverseSurface' },
];

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasTextContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= MIN_TEXT_CONTRAST;
}

it.each(['light', 'dark'] as const)('gives all %s text colours a contrast ratio of 4.5', (colorScheme) => {
  const { colors } = themes[colorScheme];

  const failingPairs = TEXT_PAIRS.filter(
    (pair) => !hasTextContrast(colors[pair.foreground], colors[pair.background]),
  );

  expect(failingPairs).toEqual([]);
});

it('gives the initials on every monogram a contrast ratio of 4.5', () => {
  const { onMedia, mutedMonogram } = themes.light.colors;

  expect([...monogramColors, mutedMonogram].filter((color) => !hasTextContrast(onMedia, color))).toEqual([]);
});
