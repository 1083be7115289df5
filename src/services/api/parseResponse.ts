import { type ApiErrorKind, createApiError } from './apiError';

const CAPTIVE_PORTAL_STATUS = 511;

/** The fields of an RFC 9457 problem and of an OAuth error. */
interface ErrorBody {
  code?: string;
  detail?: string;
  error?: string;
}

function parseJsonObject(text: string): object | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** True for a 5xx from our server or from the proxy in front of it. */
export function isServerErrorStatus(status: number): boolean {
  return status >= 500 && status !== CAPTIVE_PORTAL_STATUS;
}

function getErrorKind(status: number, code: string | undefined): ApiErrorKind {
  if (status >= 500 || status === 408 || status === 429) return 'server';
  if (code === undefined) return 'network';
  return status === 401 ? 'unauthorized' : 'rejected';
}

/**
 * Returns a successful response's body, or throws an `ApiError`. The API always answers with JSON or
 * 204, so any other `bodyText` comes from an intermediary, whose `status` never rejects a request.
 */
export function parseResponse<Body>(status: number, bodyText: string): Body {
  if (status === 204) return null as Body;

  const body = parseJsonObject(bodyText);
  if (body === null) {
    throw createApiError({
      kind: isServerErrorStatus(status) ? 'server' : 'network',
      message: `The response with status ${status} is not JSON`,
    });
  }
  if (status >= 200 && status < 300) return body as Body;

  const { error, code = error, detail }: ErrorBody = body;
  throw createApiError({
    kind: getErrorKind(status, code),
    message: detail ?? `The request failed with status ${status}`,
    status,
    code,
  });
}
