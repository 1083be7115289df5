import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme';

/** The factor by which body text is enlarged, from 1 to MAX_FONT_SCALE. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
