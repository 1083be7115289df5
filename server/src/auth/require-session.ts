import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { readBearerToken } from '../http/credentials.ts';
import { UnauthorizedError } from '../http/errors.ts';
import { findSessionByAccessToken } from './session-repository.ts';

export function requireSession({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): RequestHandler {
  return async (request, response, next) => {
    const accessToken = readBearerToken(request);
    const session = accessToken && (await findSessionByAccessToken(database, accessToken, clock.getNow()));
    if (!session) {
      throw new UnauthorizedError(
        'invalid_token',
        'The access token in Authorization is missing, expired or revoked',
      );
    }
    response.locals.userId = session.userId;
    response.locals.sessionId = session.sessionId;
    next();
  };
}
