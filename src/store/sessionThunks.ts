import type { AuthorizationGrant } from '../services/api/oauth';
import { dismissToast } from '../services/toast';
import { resetQueries } from './resetQueries';
import { sessionExpired, signedIn, signedOut, userDataCleared } from './sessionSlice';
import type { AppThunk } from './types';

/** Runs once after rehydration, and sends no request. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const { userId } = getState().session;
    // Unreadable tokens must not prevent launch; the user can sign in again.
    const isRestored = await apiClient.restoreSession(userId).catch(() => false);
    if (userId === null) {
      dispatch(signedOut());
    } else {
      dispatch(isRestored ? signedIn(userId) : sessionExpired());
    }
  };
}

export function startSession(grant: AuthorizationGrant): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const userId = await apiClient.startSession(grant);
    if (userId !== getState().session.userId) dispatch(userDataCleared());
    dispatch(resetQueries());
    dispatch(signedIn(userId));
  };
}

/** Keeps the stored data, which `startSession` clears unless the same user returns. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionExpired());
    dismissToast();
    await services.reminderScheduler.cancelAllReminders();
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, services }) => {
    dispatch(signedOut());
    dispatch(userDataCleared());
    dispatch(resetQueries());
    dismissToast();
    await Promise.all([apiClient.endSession(), services.reminderScheduler.cancelAllReminders()]);
  };
}
