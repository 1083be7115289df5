import { selectIsAppFocused } from '../store/deviceStatus';
import { useAppSelector } from '../store/hooks';

/** False while the app is in the background. */
export function useIsAppFocused(): boolean {
  return useAppSelector(selectIsAppFocused);
}
