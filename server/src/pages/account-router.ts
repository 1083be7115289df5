import { Router } from 'express';
import {
  authenticateUser,
  confirmEmail,
  deleteAccount,
  type AccountDependencies,
} from '../accounts/service.ts';
import { getIpAddress } from '../http/ip-address.ts';
import { parseForm, readText, sendForm, signInSchema, WRONG_CREDENTIALS_ERRORS } from './forms.ts';
import { APP_LINK, sendNotice } from './notices.ts';

export function createAccountPagesRouter(dependencies: AccountDependencies): Router {
  const router = Router();

  router.get('/auth/confirm-email', async (request, response) => {
    if (!(await confirmEmail(dependencies, readText(request.query.token)))) {
      return sendNotice(response, 400, {
        title: 'This link has expired',
        message:
          'If it was opened before, your email is already confirmed. If not, you can send a new link from Profile in the app.',
        icon: 'time',
        tone: 'neutral',
        link: APP_LINK,
      });
    }
    sendNotice(response, 200, {
      title: 'Email confirmed',
      message: 'You’re all set. Recruiters who unlock your profile can now get in touch.',
      icon: 'checkmark-circle',
      tone: 'success',
      link: APP_LINK,
    });
  });

  router.get('/account/delete', (_request, response) => sendForm(response, 'delete-account', {}));

  router.post('/account/delete', async (request, response) => {
    const { values, errors } = parseForm(signInSchema, request);
    if (!values) return sendForm(response, 'delete-account', {}, errors);
    const user = await authenticateUser(dependencies, { ...values, ipAddress: getIpAddress(request) });
    if (!user) return sendForm(response, 'delete-account', {}, WRONG_CREDENTIALS_ERRORS);

    await deleteAccount(dependencies, user.userId);
    sendNotice(response, 200, {
      title: 'Your account is deleted',
      message:
        'You’re signed out everywhere, recruiters can no longer see you, and we’re erasing your data now. Good luck with what comes next.',
      icon: 'checkmark-circle',
      tone: 'neutral',
    });
  });

  return router;
}
