import type { RootState } from './rootReducer';

export type SessionStage =
  'restoring' | 'signedOut' | 'loadingProfile' | 'onboarding' | 'notificationPrompt' | 'ready';

/** Determines which set of routes exists. */
export function selectSessionStage({ session, profile }: RootState): SessionStage {
  if (session.status === 'restoring') return 'restoring';
  if (session.status !== 'signedIn') return 'signedOut';
  if (profile.data === undefined) return 'loadingProfile';
  if (profile.data === null) return 'onboarding';
  return profile.isNotificationPromptPending ? 'notificationPrompt' : 'ready';
}
