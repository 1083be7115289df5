import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW_HEIGHT } from '../theme';

/** True when the window is short for the user's text size. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < COMPACT_WINDOW_HEIGHT;
}
