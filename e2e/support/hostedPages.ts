import type { Page } from '@playwright/test';
import { waitForMailedLink } from './mail';
import type { Credentials } from './users';

type FormName = 'Sign in' | 'Create account';

/** Taps a button of Welcome and returns the popup that holds the hosted page. */
export async function openHostedPage(page: Page, formName: FormName) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: formName }).tap();
  return popup;
}

export async function submitCredentials(
  hostedPage: Page,
  buttonName: FormName | 'Delete my account',
  { email, password }: Credentials,
) {
  await hostedPage.getByLabel('Email address').fill(email);
  await hostedPage.getByLabel('Password', { exact: true }).fill(password);
  await hostedPage.getByRole('button', { name: buttonName }).tap();
}

/** Signs in or creates an account, starting from Welcome. */
export async function completeHostedFlow(page: Page, formName: FormName, credentials: Credentials) {
  await submitCredentials(await openHostedPage(page, formName), formName, credentials);
}

/** Submits Forgot password, and returns the link in the e-mail. */
export async function requestResetLink(hostedPage: Page, email: string) {
  await hostedPage.getByLabel('Email address').fill(email);
  await hostedPage.getByRole('button', { name: 'Send reset link' }).tap();
  return waitForMailedLink(email, '/auth/reset-password');
}

export async function submitNewPassword(hostedPage: Page, password: string) {
  await hostedPage.getByLabel('New password').fill(password);
  await hostedPage.getByRole('button', { name: 'Save password' }).tap();
}
