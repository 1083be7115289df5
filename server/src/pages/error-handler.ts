import type { NextFunction, Request, Response } from 'express';
import { convertToHttpError } from '../http/error-handler.ts';
import { TooManyRequestsError } from '../http/errors.ts';
import { sendNotice } from './notices.ts';

export function handlePageError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const { status } = convertToHttpError(error);
  if (error instanceof TooManyRequestsError) {
    const minuteCount = Math.ceil(error.retryAfterSec / 60);
    response.set('Retry-After', String(error.retryAfterSec));
    return sendNotice(response, status, {
      title: 'Too many attempts',
      message: `To keep your account safe, we’ve paused this for now. Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`,
      icon: 'hourglass',
      tone: 'neutral',
      link: { label: 'Go back', url: request.originalUrl },
    });
  }
  if (status < 500) {
    return sendNotice(response, status, {
      title: 'We can’t open this page',
      message: 'Something in the request is missing or wrong. Close this page and start again from the app.',
      icon: 'unlink',
      tone: 'neutral',
    });
  }
  request.log.error({ err: error }, 'Page request failed');
  sendNotice(response, status, {
    title: 'Something went wrong',
    message: 'The problem is on our side. Give it a moment, then try again.',
    icon: 'cloud-offline',
    tone: 'neutral',
    link: { label: 'Try again', url: request.originalUrl },
  });
}
