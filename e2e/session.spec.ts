import {
  completeHostedFlow,
  expect,
  getTab,
  goOffline,
  goOnline,
  launchApp,
  openHostedPage,
  relaunchApp,
  test,
} from './support';

test('a returning user signs in and gets Deck', async ({ page, user }) => {
  await page.goto('/');

  await completeHostedFlow(page, 'Sign in', user);

  await expect(getTab(page, 'Deck')).toHaveAttribute('aria-selected', 'true');
});

test('signing in works after the hosted page was closed once', async ({ page, user }) => {
  await page.goto('/');
  const hostedPage = await openHostedPage(page, 'Sign in');
  await hostedPage.close();

  await completeHostedFlow(page, 'Sign in', user);

  await expect(getTab(page, 'Deck')).toBeVisible();
});

test('an offline relaunch keeps the user signed in', async ({ page, user }) => {
  await launchApp(page, user);
  await expect(getTab(page, 'Deck')).toBeVisible();
  await goOffline(page);

  await relaunchApp(page);

  await expect(getTab(page, 'Deck')).toBeVisible();
});

test('a rejected access token is refreshed once', async ({ page, user }) => {
  let refreshCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/auth/refresh')) refreshCount += 1;
  });
  await user.setFaults({ shouldRejectAccessToken: true });

  await launchApp(page, user);

  await expect(getTab(page, 'Deck')).toBeVisible();
  expect(refreshCount).toBe(1);
});

test('an expired session opens Welcome and says why', async ({ page, user }) => {
  await user.setFaults({ shouldExpireSession: true });

  await launchApp(page, user);

  await expect(page.getByText(/session (has )?(expired|ended)/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a user signs in again after an expired session', async ({ page, user }) => {
  await user.setFaults({ shouldExpireSession: true });
  await launchApp(page, user);

  await completeHostedFlow(page, 'Sign in', user);

  await expect(getTab(page, 'Deck')).toBeVisible();
});

test('a server error at launch offers Retry and keeps the session', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/' });
  await launchApp(page, user);
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await user.setFaults({ serverErrorPath: null });

  await retryButton.tap();

  await expect(getTab(page, 'Deck')).toBeVisible();
});

test('a profile that is not cached loads when the network returns', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/me/profile' });
  await launchApp(page, user);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await goOffline(page);
  await user.setFaults({ serverErrorPath: null });
  await relaunchApp(page);
  await expect(page.getByText(/You.re offline/)).toBeVisible();

  await goOnline(page);

  await expect(getTab(page, 'Deck')).toBeVisible();
});
