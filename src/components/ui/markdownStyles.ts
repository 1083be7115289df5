import { Platform, type TextStyle } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { fontFamilies, radii, spacing, typography, type Theme } from '../../theme';

interface TypeScale {
  text: TextStyle;
  majorHeading: TextStyle;
  minorHeading: TextStyle;
  blockGap: number;
}

// The keys are react-native-markdown-display's node types. Text styles cascade to descendant nodes,
// and an empty style removes the library's default.
function buildMarkdownStyles({ colors }: Theme, scale: TypeScale): Record<string, TextStyle> {
  const majorHeading = {
    ...scale.majorHeading,
    marginTop: scale.blockGap / 2,
    marginBottom: -scale.blockGap / 3,
  };
  const minorHeading = { ...majorHeading, ...scale.minorHeading };
  const code = {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: typography.body.fontSize,
    backgroundColor: colors.surfaceSubtle,
  };

  return {
    body: { ...scale.text, color: colors.textPrimary, gap: scale.blockGap },
    paragraph: {},
    heading1: majorHeading,
    heading2: majorHeading,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: fontFamilies.bold },
    em: { fontFamily: fontFamilies.mediumItalic },
    link: {},
    webLink: { color: colors.accent, textDecorationLine: 'underline' },
    blockquote: {
      gap: scale.blockGap,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.xs,
      borderLeftWidth: 3,
      borderColor: colors.accent,
      fontFamily: fontFamilies.mediumItalic,
      fontSize: scale.minorHeading.fontSize,
    },
    bullet_list: { gap: scale.blockGap / 2 },
    ordered_list: { gap: scale.blockGap / 2 },
    list_item: { flexDirection: 'row', gap: spacing.xs },
    listMarker: {
      ...scale.text,
      minWidth: spacing.xl,
      color: colors.accent,
      fontFamily: fontFamilies.extraBold,
    },
    listContent: { flex: 1, gap: scale.blockGap / 2 },
    hr: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.divider },
    code_inline: code,
    fence: {
      ...typography.caption,
      ...code,
      fontSize: typography.caption.fontSize,
      padding: spacing.lg,
      borderRadius: radii.tile,
    },
    table: {},
    thead: { fontFamily: fontFamilies.bold },
    tr: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.divider,
      fontSize: typography.body.fontSize,
      lineHeight: typography.body.lineHeight,
    },
    th: { flex: 1, padding: spacing.sm },
    td: { flex: 1, padding: spacing.sm },
  };
}

export const useBodyMarkdownStyles = createThemedStyles((theme) =>
  buildMarkdownStyles(theme, {
    text: typography.body,
    majorHeading: typography.cardTitle,
    minorHeading: typography.bodyStrong,
    blockGap: spacing.md,
  }),
);

export const useReaderMarkdownStyles = createThemedStyles((theme) =>
  buildMarkdownStyles(theme, {
    text: typography.reader,
    majorHeading: typography.heading,
    minorHeading: typography.subheading,
    blockGap: spacing.xl,
  }),
);
