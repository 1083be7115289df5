import { useWindowDimensions } from 'react-native';

import { NARROW_WINDOW_WIDTH } from '../theme';
import { useFontScale } from './useFontScale';

/** True when the window is narrow for the user's text size. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WINDOW_WIDTH;
}
