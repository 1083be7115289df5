import { readFile } from 'node:fs/promises';
import {
  advanceClockUntilVisible,
  createUser,
  expect,
  getApiUrl,
  getButton,
  launchApp,
  openTab,
  pauseClock,
  publishJob,
  relaunchApp,
  test,
  unlockProfile,
} from './support';
import { saveJobs } from './support/favourites';
import { openFromProfile } from './support/profile';

test('an edited profile is shown on another device', async ({ page, secondPage, user }) => {
  await launchApp(page, user);
  await openFromProfile(page, 'Edit profile');

  await page.getByLabel('Name', { exact: true }).fill('Zoë Müller');
  await page.getByRole('radio', { name: 'Open to offers' }).tap();
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('heading', { name: 'Zoë Müller' })).toBeVisible();
  await launchApp(secondPage, user);
  await openTab(secondPage, 'Profile');
  await expect(secondPage.getByText('Open to offers')).toBeVisible();
});

test('a user with an unconfirmed address can have the link sent again', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, await createUser({}, { isEmailConfirmed: false }));
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Resend')).toBeVisible();
  const confirmation = page.getByText('Link sent. Check your inbox.');

  await pauseClock(page);
  await getButton(page, 'Resend').tap();
  await advanceClockUntilVisible(confirmation);

  await expect(confirmation).toBeVisible();
});

test('the back office cannot unlock a profile once its switch is off', async ({ page, user }) => {
  const job = await publishJob();
  await launchApp(page, user);
  await openFromProfile(page, 'Who can see me');

  await page.getByRole('switch', { name: 'Let recruiters unlock my profile' }).tap();

  await expect(page.getByText(/^No company can find/)).toBeVisible();
  await expect(unlockProfile(user.id, job.companyId)).rejects.toThrow('404');
});

test('Export my data produces one JSON file with the user’s data', async ({ page, user }) => {
  const job = await publishJob();
  await saveJobs(user, [job]);
  await launchApp(page, user);
  await openFromProfile(page, 'Settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Export my data/).tap(),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: user.email },
    favourites: [{ jobId: job.id }],
  });
});

test('deleting the account signs out and ends every other session', async ({ page, request, user }) => {
  await launchApp(page, user);
  await openFromProfile(page, 'Settings');

  await getButton(page, 'Delete account').tap();
  await getButton(page, 'Delete my account').tap();

  await expect(getButton(page, 'Create account')).toBeVisible();
  const response = await request.get(`${getApiUrl()}/me`, {
    headers: { Authorization: `Bearer ${user.accessToken}` },
  });
  expect(response.status()).toBe(401);
  await relaunchApp(page);
  await expect(getButton(page, 'Create account')).toBeVisible();
});
