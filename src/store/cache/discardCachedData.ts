import { selectIsOnline } from '../deviceStatus';
import { resetQueries } from '../resetQueries';
import type { AppThunk } from '../types';
import { cacheDiscarded } from './createCacheSlice';

/** Recovers from a render error that corrupt cached data may have caused. Offline, that data is irreplaceable. */
export function discardCachedData(): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsOnline(getState())) return;
    dispatch(cacheDiscarded());
    dispatch(resetQueries());
  };
}
