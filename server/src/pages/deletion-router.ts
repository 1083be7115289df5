import { Router } from 'express';
import { authenticateUser, deleteAccount, type AccountDependencies } from '../accounts/service.ts';
import { getIpAddress } from '../http/ip-address.ts';
import { parseForm, sendForm, signInSchema, WRONG_CREDENTIALS_ERRORS } from './forms.ts';
import { sendNotice } from './notices.ts';

export function createDeletionRouter(dependencies: AccountDependencies): Router {
  const router = Router();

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
