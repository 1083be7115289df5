/**
 * - `network`: no answer from our server, including a captive portal's page.
 * - `server`: a timeout, 429 or 5xx; the same request can succeed later.
 * - `unauthorized`: the access token was refused, or the request's session has ended.
 * - `rejected`: any other 4xx; `code` gives the reason, and a retry cannot succeed.
 */
export type ApiErrorKind = 'network' | 'server' | 'unauthorized' | 'rejected';

export interface ApiError {
  kind: ApiErrorKind;
  /** Technical detail; `getErrorMessage` gives the text for users. */
  message: string;
  status?: number;
  code?: string;
}

export function createApiError(fields: ApiError): Error & ApiError {
  return Object.assign(new Error(fields.message), fields);
}

/** Converts a caught value, or a query's `error`, to a serialisable `ApiError`. */
export function toApiError(error: unknown): ApiError {
  const { kind = 'server', message = String(error), status, code } = (error ?? {}) as Partial<ApiError>;
  return { kind, message, status, code };
}

export function isNotFoundError(error: unknown): boolean {
  return toApiError(error).status === 404;
}

export function getErrorMessage(error: unknown): string {
  const { kind, status } = toApiError(error);
  if (kind === 'network') return 'Check your connection and try again.';
  if (status === 429) return 'Too many attempts. Please try again later.';
  return 'Something went wrong. Please try again.';
}
