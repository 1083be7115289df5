import { useWindowDimensions } from 'react-native';

/** The window height, at the default text size, that a regular card needs for its longest text. */
const MIN_REGULAR_WINDOW_HEIGHT = 760;

/** True when the window is too short, at the user's text size, for a regular card stack. */
export function useIsCardCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_WINDOW_HEIGHT * Math.max(1, fontScale);
}
