import OAuth2Server from '@node-oauth/oauth2-server';
import express, { Router, type NextFunction, type Request, type Response } from 'express';
import { z } from 'zod';
import { convertToHttpError } from '../http/error-handler.ts';
import {
  CLIENT_ID,
  createOAuthServer,
  GRANT_TYPES,
  throwOriginalError,
  type OAuthDependencies,
} from './oauth-server.ts';
import { ACCESS_TOKEN_LIFETIME_MS, deleteSessionByToken } from './session-repository.ts';
import { tokenSchema } from './tokens.ts';

/** The library reports missing parameters, but takes a repeated one for a string. */
const grantSchema = z
  .object({
    grant_type: z.string(),
    client_id: z.string(),
    redirect_uri: z.string().max(2048),
    code: tokenSchema,
    code_verifier: z.string().max(128),
    refresh_token: tokenSchema,
  })
  .partial();

const revocationSchema = z.object({ token: tokenSchema });

function parseParameters<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body ?? {});
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new OAuth2Server.InvalidRequestError(`Invalid parameter: \`${path.join('.')}\` (${message})`);
}

function handleOAuthError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  if (error instanceof OAuth2Server.OAuthError && error.code < 500) {
    response.status(error.code).json({ error: error.name, error_description: error.message });
    return;
  }
  const { status, message } = convertToHttpError(error);
  if (status >= 500) request.log.error({ err: error }, 'Token request failed');
  response
    .status(status)
    .json({ error: status >= 500 ? 'server_error' : 'invalid_request', error_description: message });
}

export function createTokenRouter(dependencies: OAuthDependencies): Router {
  const oauthServer = createOAuthServer(dependencies);
  const parseFormBody = express.urlencoded({ limit: '8kb' });
  const router = Router();

  router.post(['/auth/token', '/auth/refresh'], parseFormBody, async (request, response) => {
    const { headers, method } = request;
    const body = parseParameters(grantSchema, request.body);
    // The library would report another grant type as a missing client secret.
    if (!GRANT_TYPES.includes(body.grant_type ?? '')) {
      throw new OAuth2Server.UnsupportedGrantTypeError(`grant_type must be ${GRANT_TYPES.join(' or ')}`);
    }
    // RFC 6749, section 6, lets a public client omit client_id from a refresh. The library requires it.
    if (body.grant_type === 'refresh_token') body.client_id ||= CLIENT_ID;

    const { accessToken, refreshToken, user } = await oauthServer
      .token(new OAuth2Server.Request({ headers, method, query: {}, body }), new OAuth2Server.Response())
      .catch(throwOriginalError);
    response.json({
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_MS / 1000,
      refresh_token: refreshToken,
      user_id: user.userId,
    });
  });

  router.post('/auth/revoke', parseFormBody, async (request, response) => {
    const { token } = parseParameters(revocationSchema, request.body);
    await deleteSessionByToken(dependencies.database, token);
    response.status(200).end();
  });

  router.use(handleOAuthError);
  return router;
}
