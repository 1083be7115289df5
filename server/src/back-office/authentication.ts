import type { RequestHandler } from 'express';
import { areSecretsEqual, readBearerToken } from '../http/credentials.ts';
import { UnauthorizedError } from '../http/errors.ts';

export function requireBackOfficeKey(backOfficeApiKey: string): RequestHandler {
  return (request, _response, next) => {
    if (!areSecretsEqual(readBearerToken(request) ?? '', backOfficeApiKey)) {
      throw new UnauthorizedError('invalid_api_key', 'Authorization must be "Bearer <BACK_OFFICE_API_KEY>"');
    }
    next();
  };
}
