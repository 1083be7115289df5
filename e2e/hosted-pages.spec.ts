import { randomUUID } from 'node:crypto';
import {
  completeHostedFlow,
  createAccount,
  expect,
  generateCredentials,
  getApiUrl,
  getTab,
  launchApp,
  openHostedPage,
  publishItems,
  relaunchApp,
  requestResetLink,
  submitCredentials,
  submitNewPassword,
  test,
  waitForMailedLink,
} from './support';

const WEB_SITE_PASSWORD = 'my old web-site password';
const WEB_SITE_PASSWORD_HASH = '$2y$10$xySvXnx2xY5yd6jxNQ4wrOWAzOK2uHfKXsbVALczytUhijJprLZiq';

test('a web-site user signs in with imported credentials', async ({ page }) => {
  const { email } = generateCredentials();
  await publishItems('accounts', [
    {
      authSubject: randomUUID(),
      email,
      passwordHash: WEB_SITE_PASSWORD_HASH,
      passwordChangedAt: '2024-09-01T09:00:00Z',
    },
  ]);
  await page.goto('/');

  await completeHostedFlow(page, 'Sign in', { email, password: WEB_SITE_PASSWORD });

  await expect(page.getByRole('heading', { name: 'Tell us about you' })).toBeVisible();
});

test('a wrong password shows an inline error and keeps the address', async ({ page, user }) => {
  await page.goto('/');
  const hostedPage = await openHostedPage(page, 'Sign in');

  await submitCredentials(hostedPage, 'Sign in', { email: user.email, password: 'a wrong password' });

  await expect(hostedPage.getByRole('alert')).toContainText('That email and password don’t match');
  await expect(hostedPage.getByLabel('Email address')).toHaveValue(user.email);
});

test('a user resets a forgotten password by e-mail and signs in with it', async ({
  page,
  secondPage,
  user,
}) => {
  await page.goto('/');
  const hostedPage = await openHostedPage(page, 'Sign in');
  await hostedPage.getByRole('link', { name: 'Forgot password?' }).tap();
  await expect(hostedPage.getByRole('heading', { name: 'Forgot your password?' })).toBeVisible();

  await secondPage.goto(await requestResetLink(hostedPage, user.email));
  await submitNewPassword(secondPage, 'a new test password');
  await expect(secondPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await hostedPage.getByRole('link', { name: 'Back to sign in' }).tap();
  await submitCredentials(hostedPage, 'Sign in', { email: user.email, password: 'a new test password' });

  await expect(getTab(page, 'Deck')).toBeVisible();
});

test('the page of the e-mailed link confirms the address', async ({ page }) => {
  const account = await createAccount({ isEmailConfirmed: false });
  await account.sendRequest('POST', '/me/confirmation-email');

  await page.goto(await waitForMailedLink(account.email, '/auth/confirm-email'));
  await page.getByRole('button', { name: 'Confirm my email' }).tap();

  await expect(page.getByRole('heading', { name: 'Email confirmed' })).toBeVisible();
  expect(await account.sendRequest('GET', '/me')).toMatchObject({ isEmailConfirmed: true });
});

test('deleting the account on the web page signs the app out', async ({ page, secondPage, user }) => {
  await launchApp(page, user);
  await expect(getTab(page, 'Deck')).toBeVisible();
  await secondPage.goto(`${getApiUrl()}/account/delete`);

  await submitCredentials(secondPage, 'Delete my account', user);
  await expect(secondPage.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await relaunchApp(page);

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});
