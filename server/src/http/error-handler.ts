import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import pg from 'pg';
import { isDatabaseUnavailable } from '../database/availability.ts';
import { HttpError, TooManyRequestsError, UnauthorizedError } from './errors.ts';

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

/** Express, its body parsers and the OpenAPI validator all put a 4xx `status` on their errors. */
function isClientError(error: unknown): error is Error & { status: number; limit?: number } {
  return (
    error instanceof Error && 'status' in error && Number(error.status) >= 400 && Number(error.status) < 500
  );
}

/** A write violates these foreign keys when a sign-out or an account deletion commits after `requireSession`. */
function isDeletedSessionError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /_(user|session)_id_fkey$/.test(error.constraint ?? '');
}

export function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isClientError(error)) {
    const detail = error.limit ? `request/body must not exceed ${error.limit} bytes` : error.message;
    return new HttpError(error.status, CODES_BY_STATUS[error.status] ?? 'invalid_request', detail);
  }
  if (isDeletedSessionError(error)) {
    return new UnauthorizedError('invalid_token', 'The session was revoked during the request');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'service_unavailable', 'The database is unavailable; retry the request');
  }
  return new HttpError(
    500,
    'internal_error',
    'The request failed; X-Request-Id identifies it in the server log',
  );
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const { status, code, message } = convertToHttpError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (error instanceof TooManyRequestsError) response.set('Retry-After', String(error.retryAfterSec));
  response
    .status(status)
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, code, detail: message });
}
