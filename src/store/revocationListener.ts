import { isAnyOf } from '@reduxjs/toolkit';

import { appFocused, connectionRestored } from './deviceStatus';
import { signedIn, signedOut } from './sessionSlice';
import type { AppStartListening } from './types';

/** Completes an offline sign-out. Until then, the server would send that user's push messages to this phone. */
export function addRevocationListener(startListening: AppStartListening): void {
  startListening({
    // Every launch dispatches signedIn or signedOut.
    matcher: isAnyOf(signedIn, signedOut, connectionRestored, appFocused),
    effect: (_action, { extra }) => extra.apiClient.revokeEndedSession(),
  });
}
