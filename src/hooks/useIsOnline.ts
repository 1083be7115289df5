import { selectIsOnline } from '../store/deviceStatus';
import { useAppSelector } from '../store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
