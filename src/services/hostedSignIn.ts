import { AuthRequest } from 'expo-auth-session';

import { type AuthorizationGrant, OAUTH_CLIENT_ID } from './api/oauth';
import type { Services } from './services';

/** The hosted page to open first: Create account or Sign in. */
export type SignInPrompt = 'create' | 'login';

/** Opens the hosted page with PKCE. Resolves to null when the user closes it. */
export async function requestAuthorization(
  { apiUrl, redirectUri }: Pick<Services, 'apiUrl' | 'redirectUri'>,
  prompt: SignInPrompt,
): Promise<AuthorizationGrant | null> {
  const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri, extraParams: { prompt } });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${apiUrl}/auth/authorize` },
    // The page keeps no cookie, and an ephemeral session skips the iOS consent alert.
    { preferEphemeralSession: true },
  );

  if (result.type === 'error') throw result.error;
  if (result.type !== 'success' || !request.codeVerifier) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
}
