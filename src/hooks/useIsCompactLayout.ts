import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW_HEIGHT } from '../theme';
import { useFontScale } from './useFontScale';

/** True when the window is short for the user's text size. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height / useFontScale() < COMPACT_WINDOW_HEIGHT;
}
