export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 20 } as const;

export const radii = { badge: 8, tile: 12, card: 16, control: 16, sheet: 24, full: 999 } as const;

/** Minimum heights in points. */
export const sizes = { touchTarget: 44, control: 52 } as const;

/** The spacing of a screen's content. */
export const scrollContentStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.md,
  paddingBottom: spacing.xxl,
} as const;

/** Below this window height, artwork shrinks to leave room for text and actions. */
export const COMPACT_WINDOW_HEIGHT = 700;

/** Below this window width, relative to the text size, rows omit their artwork. */
export const NARROW_WINDOW_WIDTH = 270;
