import type { Page } from '@playwright/test';
import {
  captureScreen,
  completeHostedFlow,
  createAccount,
  getApiUrl,
  getButton,
  launchApp,
  openHostedPage,
  test,
} from '../support';

async function openSecondStep(page: Page) {
  const account = await createAccount();
  await launchApp(page, account);
  await page.getByLabel('Name').fill('Amara Okoye');
  await page.getByLabel('Graduation year').fill('2027');
  await getButton(page, 'Continue').tap();
  await page.getByText('2 of 3').waitFor();
  return account;
}

test('Welcome', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await captureScreen(page, 'welcome/content');

  await openHostedPage(page, 'Create account');
  await captureScreen(page, 'welcome/submitting');
});

test('Welcome after an expired session and a failed sign-in', async ({ page, user }) => {
  await page.route(
    `${getApiUrl()}/me/profile`,
    async (route) => {
      await user.setFaults({ shouldExpireSession: true });
      await route.continue();
    },
    { times: 1 },
  );
  await launchApp(page, user);
  await page.getByText('Your session expired').waitFor();
  await captureScreen(page, 'welcome/session-expired');

  await page.route(`${getApiUrl()}/auth/token`, (route) => route.abort());
  await completeHostedFlow(page, 'Sign in', user);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome/error');
});

test('the profile request after sign-in', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/me/profile' });
  await launchApp(page, user);
  await page.getByText('We couldn’t load your profile').waitFor();
  await captureScreen(page, 'profile/error');

  await page.route(`${getApiUrl()}/me/profile`, () => {});
  await getButton(page, 'Retry').tap();
  await page.getByLabel('Loading your profile').waitFor();
  await captureScreen(page, 'profile/loading');
});

test('onboarding step 1', async ({ page }) => {
  await launchApp(page, await createAccount());
  await page.getByLabel('Name').waitFor();
  await captureScreen(page, 'onboarding/about');

  await page
    .getByLabel('Name')
    .fill('Maximiliana Oluwadamilola Featherstonehaugh-Vanderbilt 山田さくら y Borbón');
  await getButton(page, 'Continue').tap();
  await page.getByText('Enter a year').waitFor();
  await captureScreen(page, 'onboarding/about-invalid');
});

test('onboarding step 2, and step 3 while its topics load', async ({ page }) => {
  await page.route(`${getApiUrl()}/topics`, () => {});
  await openSecondStep(page);
  await captureScreen(page, 'onboarding/status');

  await getButton(page, 'Continue').tap();
  await page.getByLabel('Loading topics').waitFor();
  await captureScreen(page, 'onboarding/topics-loading');
});

test('onboarding step 3 without topics or location access', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.route(`${getApiUrl()}/topics`, (route) => route.abort());
  await openSecondStep(page);
  await getButton(page, 'Continue').tap();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await getButton(page, 'Use my location').tap();
  await page.getByText('Location access is off').waitFor();
  await captureScreen(page, 'onboarding/topics-error-location-denied');
});

test('onboarding step 3', { tag: '@fixtures' }, async ({ page }) => {
  const account = await openSecondStep(page);
  await getButton(page, 'Continue').tap();
  await page.getByRole('checkbox', { name: 'Finance' }).waitFor();
  await captureScreen(page, 'onboarding/topics-empty');

  for (const name of ['Finance', 'Consulting', 'Data & AI']) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await page.getByLabel('Where do you want to work?').fill('Lond');
  await captureScreen(page, 'onboarding/location-suggestions', page.getByLabel('Suggestions'));

  await getButton(page, /^London,.* United Kingdom$/).tap();
  await account.setFaults({ serverErrorPath: '/me/profile' });
  await getButton(page, 'Finish').tap();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'onboarding/save-error');
});
