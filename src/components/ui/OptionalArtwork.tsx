import type { PropsWithChildren, ReactNode } from 'react';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';

/** Omits a decorative logo, cover or icon when enlarged text needs its space. */
export function OptionalArtwork({ children }: PropsWithChildren): ReactNode {
  return useIsNarrowLayout() ? null : children;
}
