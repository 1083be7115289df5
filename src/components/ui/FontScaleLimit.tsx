import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE } from '../../theme';

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits how far the system's text size enlarges `children`, so that a fixed area leaves room for content. */
export function FontScaleLimit({
  maximum = COMPACT_MAX_FONT_SCALE,
  children,
}: PropsWithChildren<{ maximum?: number }>): ReactElement {
  return <FontScaleLimitContext value={maximum}>{children}</FontScaleLimitContext>;
}

export function useFontScaleLimit(): number {
  return useContext(FontScaleLimitContext);
}
