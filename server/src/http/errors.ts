/** An error that the client may see. `code` is part of the API contract. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

export class BadRequestError extends HttpError {
  constructor(code: string, detail: string) {
    super(400, code, detail);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: string, detail: string) {
    super(401, code, detail);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: string, detail: string) {
    super(403, code, detail);
  }
}

export class NotFoundError extends HttpError {
  constructor(code: string, detail: string) {
    super(404, code, detail);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, detail: string) {
    super(409, code, detail);
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(
    code: string,
    detail: string,
    readonly retryAfterSec: number,
  ) {
    super(429, code, detail);
  }
}

/** Names the field in the same form as the OpenAPI validator. `fieldPath` is, for example, `body/topics`. */
export function createFieldError(fieldPath: string, problem: string): BadRequestError {
  return new BadRequestError('invalid_request', `request/${fieldPath} ${problem}`);
}
