import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

// The window heights, at the default text size, that each layout needs for its longest text.
const MIN_REGULAR_WINDOW_HEIGHT = 760;
const MIN_COMPACT_WINDOW_HEIGHT = 540;

/** The layout of a card stack. A `scrolling` card can be taller than the space that shows it. */
export function useCardLayout(): 'regular' | 'compact' | 'scrolling' {
  const relativeHeight = useWindowDimensions().height / useFontScale();
  if (relativeHeight >= MIN_REGULAR_WINDOW_HEIGHT) return 'regular';
  return relativeHeight >= MIN_COMPACT_WINDOW_HEIGHT ? 'compact' : 'scrolling';
}
