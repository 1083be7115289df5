import { fileURLToPath } from 'node:url';
import type { NextFunction, Request, RequestHandler, Response } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import { findUnstorableTextPath } from '../text/storable-text.ts';
import { dateSchema, timestampSchema } from './date-schemas.ts';
import { BadRequestError } from './errors.ts';

/** Trims query parameters and drops empty ones. */
function normaliseQuery(request: Request, _response: Response, next: NextFunction): void {
  const entries = Object.entries(request.query)
    .map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value])
    .filter(([, value]) => value !== '');
  // Express 5 parses `query` again on each read; an own property keeps the validator's coerced values.
  Object.defineProperty(request, 'query', { value: Object.fromEntries(entries), writable: true });
  next();
}

/** Clients send an empty body with no Content-Type or with that of a form, which the validator answers with 415. */
function normaliseEmptyBody({ headers }: Request, _response: Response, next: NextFunction): void {
  const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (!hasBody && headers['content-type'] !== 'application/octet-stream') {
    headers['content-type'] = 'application/json';
  }
  next();
}

function rejectUnstorableText(request: Request, _response: Response, next: NextFunction): void {
  const { query, body } = request;
  const fieldPath = findUnstorableTextPath(
    { path: decodeURIComponent(request.path), query, body },
    'request',
  );
  if (fieldPath)
    throw new BadRequestError('invalid_request', `${fieldPath} must not contain NUL or a lone surrogate`);
  next();
}

export function createValidators(validateResponses: boolean): RequestHandler[] {
  return [
    normaliseQuery,
    normaliseEmptyBody,
    ...createOpenApiValidator({
      apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
      validateResponses,
      validateSecurity: false,
      fileUploader: false,
      // The default formats accept values that PostgreSQL rejects, such as 30 February.
      ajvFormats: [],
      formats: {
        date: (text: string) => dateSchema.safeParse(text).success,
        'date-time': (text: string) => timestampSchema.safeParse(text).success,
        uuid: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
      },
    }),
    rejectUnstorableText,
  ];
}
