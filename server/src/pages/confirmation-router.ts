import { Router, type Response } from 'express';
import { findEmailTokenOwner } from '../accounts/email-token-repository.ts';
import { confirmEmail, type AccountDependencies } from '../accounts/service.ts';
import { readText, sendForm } from './forms.ts';
import { APP_LINK, sendNotice } from './notices.ts';

function sendExpiredLinkNotice(response: Response): void {
  sendNotice(response, 400, {
    title: 'This link has expired',
    message:
      'If you’ve used it before, your email is already confirmed. If not, you can send a new link from Profile in the app.',
    icon: 'time',
    tone: 'neutral',
    link: APP_LINK,
  });
}

export function createConfirmationRouter(dependencies: AccountDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  // Mail scanners request every link in a message, so only the form's POST consumes the token.
  router.get('/auth/confirm-email', async (request, response) => {
    const token = readText(request.query.token);
    const owner = await findEmailTokenOwner(database, { token, purpose: 'confirm_email' }, clock.getNow());
    if (!owner) return sendExpiredLinkNotice(response);
    sendForm(response, 'confirm-email', { token, email: owner.email });
  });

  router.post('/auth/confirm-email', async (request, response) => {
    const token = readText(request.body?.token);
    if (!(await confirmEmail(dependencies, token))) return sendExpiredLinkNotice(response);

    sendNotice(response, 200, {
      title: 'Email confirmed',
      message: 'You’re all set. Recruiters who unlock your profile can now get in touch.',
      icon: 'checkmark-circle',
      tone: 'success',
      link: APP_LINK,
    });
  });

  return router;
}
