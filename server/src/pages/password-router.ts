import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { emailSchema, newPasswordSchema } from '../accounts/credential-schemas.ts';
import { findEmailTokenOwner } from '../accounts/email-token-repository.ts';
import { requestPasswordReset, resetPassword } from '../accounts/service.ts';
import type { Dependencies } from '../dependencies.ts';
import { getIpAddress } from '../http/ip-address.ts';
import { buildAuthorizationUrls, parseAuthorizationRequest } from './authorization-request.ts';
import { parseForm, readText, sendForm, type FieldErrors } from './forms.ts';
import { APP_LINK, sendNotice, type PageLink } from './notices.ts';

const forgotPasswordSchema = z.object({ email: emailSchema });
const resetPasswordSchema = z.object({ password: newPasswordSchema });

function sendExpiredLinkNotice(response: Response): void {
  sendNotice(response, 400, {
    title: 'This link has expired',
    message: 'A reset link works once, for an hour. Ask for a new one and we’ll email it straight away.',
    icon: 'time',
    tone: 'neutral',
    link: { label: 'Get a new link', url: '/auth/forgot-password' },
  });
}

export function createPasswordRouter(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'redirectUris'>,
): Router {
  const { database, clock, redirectUris } = dependencies;
  const router = Router();

  function getReturnLink({ query }: Request): PageLink {
    if (query.from === 'delete-account') return { label: 'Back to delete account', url: '/account/delete' };
    const authorizationRequest = parseAuthorizationRequest(query, redirectUris);
    if (!authorizationRequest) return APP_LINK;
    return { label: 'Back to sign in', url: buildAuthorizationUrls(authorizationRequest).signInUrl };
  }

  async function sendResetForm(response: Response, token: string, errors?: FieldErrors): Promise<void> {
    const owner = await findEmailTokenOwner(database, { token, purpose: 'reset_password' }, clock.getNow());
    if (!owner) return sendExpiredLinkNotice(response);
    sendForm(response, 'reset-password', { token, email: owner.email }, errors);
  }

  function sendForgotPasswordForm(request: Request, response: Response, errors?: FieldErrors): void {
    const data = { formUrl: request.originalUrl, returnLink: getReturnLink(request) };
    sendForm(response, 'forgot-password', data, errors);
  }

  router.get('/auth/forgot-password', (request, response) => sendForgotPasswordForm(request, response));

  router.post('/auth/forgot-password', async (request, response) => {
    const { values, errors } = parseForm(forgotPasswordSchema, request);
    if (!values) return sendForgotPasswordForm(request, response, errors);

    await requestPasswordReset(dependencies, values.email, getIpAddress(request));
    sendNotice(response, 200, {
      title: 'Check your email',
      message:
        'If that address has an account, a reset link is on its way. It works for an hour. Can’t see it? Look in your spam folder.',
      icon: 'mail-unread',
      link: getReturnLink(request),
    });
  });

  router.get('/auth/reset-password', (request, response) =>
    sendResetForm(response, readText(request.query.token)),
  );

  router.post('/auth/reset-password', async (request, response) => {
    const token = readText(request.body?.token);
    const { values, errors } = parseForm(resetPasswordSchema, request);
    if (!values) return sendResetForm(response, token, errors);
    if (!(await resetPassword(dependencies, token, values.password))) return sendExpiredLinkNotice(response);

    sendNotice(response, 200, {
      title: 'Password changed',
      message: 'We’ve signed you out on every device. Use your new password from now on.',
      icon: 'checkmark-circle',
      tone: 'success',
      link: APP_LINK,
    });
  });

  return router;
}
