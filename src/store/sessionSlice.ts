import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionStatus = 'restoring' | 'signedOut' | 'expired' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  /** The owner of the personal data on this device. It outlives an expired session. */
  userId: string | null;
}

const initialState: SessionState = { status: 'restoring', userId: null };

/** Resets every per-user slice: at sign-out, and before a different user's session starts. */
export const userDataCleared = createAction('session/userDataCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: userId }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      userId,
    }),
    signedOut: (): SessionState => ({ status: 'signedOut', userId: null }),
    sessionExpired(state) {
      state.status = 'expired';
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSignedInUserId: (state) => (state.status === 'signedIn' ? state.userId : null),
  },
});

export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;
export const { selectSessionStatus, selectSignedInUserId } = sessionSlice.selectors;
