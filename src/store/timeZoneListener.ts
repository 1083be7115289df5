import { getDeviceTimeZone } from '../services/timeZone';
import { profileApi } from './api/profileEndpoints';
import type { AppStartListening } from './types';

/** Keeps the profile's time zone current. The profile loads at launch, on focus and on reconnection. */
export function addTimeZoneListener(startListening: AppStartListening): void {
  startListening({
    matcher: profileApi.endpoints.getProfile.matchFulfilled,
    async effect({ payload: profile }, { dispatch }) {
      const timeZone = getDeviceTimeZone();
      if (profile && timeZone && timeZone !== profile.timeZone) {
        await dispatch(profileApi.endpoints.saveTimeZone.initiate({ timeZone }, { track: false }));
      }
    },
  });
}
