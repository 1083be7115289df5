import { z } from 'zod';
import { CLIENT_ID } from '../auth/oauth-server.ts';

const authorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string(),
  // OAuth makes `state` optional; PKCE already binds the code to the client that requested it.
  state: z
    .string()
    .regex(/^[ -~]{0,500}$/)
    .default(''),
  code_challenge: z.string().regex(/^[\w.~-]{43,128}$/),
  code_challenge_method: z.literal('S256'),
  prompt: z.enum(['create', 'login']).catch('login'),
});

export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export function parseAuthorizationRequest(
  query: unknown,
  redirectUris: string[],
): AuthorizationRequest | undefined {
  const { data } = authorizationRequestSchema.safeParse(query);
  return data && redirectUris.includes(data.redirect_uri) ? data : undefined;
}

/** Each link carries the whole request, so that the pages need no cookie. */
export function buildAuthorizationUrls(
  authorizationRequest: AuthorizationRequest,
): Record<'signInUrl' | 'createAccountUrl' | 'forgotPasswordUrl', string> {
  const signInQuery = new URLSearchParams({ ...authorizationRequest, prompt: 'login' });
  const createAccountQuery = new URLSearchParams({ ...authorizationRequest, prompt: 'create' });
  return {
    signInUrl: `/auth/authorize?${signInQuery}`,
    createAccountUrl: `/auth/authorize?${createAccountQuery}`,
    forgotPasswordUrl: `/auth/forgot-password?${signInQuery}`,
  };
}
