import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  captureScreen,
  createAccount,
  expect,
  generateCredentials,
  getApiUrl,
  requestResetLink,
  submitCredentials,
  submitNewPassword,
  test,
  waitForMailedLink,
} from '../support';

const SIGN_IN_ATTEMPT_LIMIT = 10;

function buildAuthorizationUrl(prompt: 'login' | 'create') {
  return `${getApiUrl()}/auth/authorize?${new URLSearchParams({
    response_type: 'code',
    client_id: 'graddeck-mobile',
    redirect_uri: 'com.graddeck.app://auth/callback',
    state: 'screenshot',
    code_challenge: randomBytes(32).toString('base64url'),
    code_challenge_method: 'S256',
    prompt,
  })}`;
}

/** Waits for `expectedText`, so that the image cannot show the previous page. */
async function capturePage(page: Page, name: string, expectedText: string) {
  await expect(page.getByRole('main')).toContainText(expectedText);
  await captureScreen(page, `hosted-pages/${name}`);
}

test('Sign in', async ({ page }) => {
  await page.goto(buildAuthorizationUrl('login'));
  await capturePage(page, 'sign-in', 'Welcome back');

  await submitCredentials(page, 'Sign in', generateCredentials());
  await capturePage(page, 'sign-in-error', 'don’t match');
});

test('Too many attempts', async ({ page }) => {
  const credentials = generateCredentials();
  await page.goto(buildAuthorizationUrl('login'));
  for (let attemptCount = 0; attemptCount < SIGN_IN_ATTEMPT_LIMIT; attemptCount++) {
    await page.request.post(page.url(), { form: credentials });
  }

  await submitCredentials(page, 'Sign in', credentials);
  await capturePage(page, 'too-many-attempts', 'Too many attempts');
});

test('Create account', async ({ page }) => {
  await page.goto(buildAuthorizationUrl('create'));
  await capturePage(page, 'create-account', 'Create your account');

  await submitCredentials(page, 'Create account', { email: 'amara.okoye', password: 'short' });
  await capturePage(page, 'create-account-error', 'Use at least 8 characters');
});

test('Password reset', async ({ page, user }) => {
  await page.goto(buildAuthorizationUrl('login'));
  await page.getByRole('link', { name: 'Forgot password?' }).tap();
  await capturePage(page, 'forgot-password', 'Forgot your password?');

  const resetUrl = await requestResetLink(page, user.email);
  await capturePage(page, 'forgot-password-sent', 'Check your email');

  await page.goto(resetUrl);
  await capturePage(page, 'reset-password', 'Choose a new password');

  await submitNewPassword(page, 'a new test password');
  await capturePage(page, 'reset-password-done', 'Password changed');

  await page.goto(resetUrl);
  await capturePage(page, 'reset-password-expired', 'This link has expired');
});

test('E-mail confirmation', async ({ page }) => {
  const account = await createAccount({ isEmailConfirmed: false });
  await account.sendRequest('POST', '/me/confirmation-email');
  await page.goto(await waitForMailedLink(account.email, '/auth/confirm-email'));
  await capturePage(page, 'confirm-email', 'Confirm your email');

  await page.getByRole('button', { name: 'Confirm my email' }).tap();
  await capturePage(page, 'confirm-email-done', 'Email confirmed');

  await page.reload();
  await capturePage(page, 'confirm-email-expired', 'This link has expired');
});

test('Delete account', async ({ page, user }) => {
  await page.goto(`${getApiUrl()}/account/delete`);
  await capturePage(page, 'delete-account', 'Delete your account');

  await submitCredentials(page, 'Delete my account', user);
  await capturePage(page, 'delete-account-done', 'Your account is deleted');
});

test('Privacy policy', async ({ page }) => {
  await page.goto(`${getApiUrl()}/privacy`);
  await capturePage(page, 'privacy', 'Privacy policy');
});

test('Invalid request', async ({ page }) => {
  await page.goto(`${getApiUrl()}/auth/authorize`);
  await capturePage(page, 'invalid-request', 'We can’t open this page');
});
