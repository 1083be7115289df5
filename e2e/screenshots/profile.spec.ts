import { randomUUID } from 'node:crypto';
import {
  captureScreen,
  createAccount,
  createUser,
  expect,
  getApiUrl,
  getButton,
  goOffline,
  launchApp,
  openTab,
  publishItems,
  test,
  unlockProfile,
} from '../support';
import { openFromProfile } from '../support/profile';

test('profile and unlocks', async ({ page, user }) => {
  const seenUnlock = await user.createUnlock();
  await user.sendRequest('POST', '/unlocks/seen', { unlockIds: [seenUnlock.id] });
  const [company] = await publishItems('companies', [
    {
      id: randomUUID(),
      name: 'Featherstonehaugh, Cholmondeley & Partners International 株式会社',
      logoUrl: `${getApiUrl()}/missing.png`,
    },
  ]);
  await unlockProfile(user.id, company.id);
  await user.createUnlock();
  await launchApp(page, user, { notificationPermission: 'denied' });
  await openTab(page, 'Profile');
  await expect(page.getByText('2 new')).toBeVisible();
  await captureScreen(page, 'profile/content');

  await getButton(page, /^Profile views/).tap();
  await expect(page.getByText('New', { exact: true })).toHaveCount(2);
  await captureScreen(page, 'unlocks/content');

  await goOffline(page);
  await captureScreen(page, 'unlocks/offline');
});

test('profile with awkward data, offline', async ({ page }) => {
  const user = await createUser(
    {
      displayName: 'Maria-Alexandra Wolfeschlegelsteinhausen de la Cruz Okonkwo-',
      university: '東京大学 (The University of Tokyo), Graduate School of Economics',
      seekingStatus: 'interning',
      topics: 'finance consulting data-ai law design sales media science education sustainability'.split(' '),
      isVisibleToRecruiters: false,
    },
    { isEmailConfirmed: false },
  );
  await launchApp(page, user);
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Resend')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'profile/awkward-offline');

  await getButton(page, /^Who can see me/).tap();
  await captureScreen(page, 'profile/visibility-off-offline');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await captureScreen(page, 'settings/offline');
});

test('edit profile', async ({ page, user }) => {
  await launchApp(page, user);
  await openFromProfile(page, 'Edit profile');
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'profile/edit');

  await page.getByRole('radio', { name: 'Not looking' }).tap();
  await user.setFaults({ serverErrorPath: '/me/profile' });
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile/edit-error');

  await getButton(page, 'Back').tap();
  await captureScreen(page, 'profile/edit-discard');
});

test('who can see me', async ({ page, user }) => {
  await launchApp(page, user);
  await openFromProfile(page, 'Who can see me');
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'profile/visibility');
});

test('settings and credits', async ({ page, user }) => {
  await launchApp(page, user);
  await openFromProfile(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Unlock alerts' })).toBeChecked();
  await captureScreen(page, 'settings/content');

  await getButton(page, 'Credits').tap();
  await captureScreen(page, 'settings/credits');
});

test('settings with notifications denied, and the account dialogs', async ({ page, user }) => {
  await launchApp(page, user, { notificationPermission: 'denied' });
  await openFromProfile(page, 'Settings');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'settings/denied');

  await getButton(page, 'Delete account').tap();
  await captureScreen(page, 'settings/delete-account');

  await getButton(page, 'Keep my account').tap();
  await captureScreen(page, 'settings/account', page.getByText(/^GradDeck \d/));

  await getButton(page, /^Sign out/).tap();
  await captureScreen(page, 'settings/sign-out');
});

test('unlocks after an error, then empty', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/unlocks' });
  await launchApp(page, user, { path: '/unlocks' });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'unlocks/error');

  await user.setFaults({ serverErrorPath: null });
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('Add a video CV to stand out')).toBeVisible();
  await captureScreen(page, 'unlocks/empty');
});

test('unlocks of a hidden profile', async ({ page }) => {
  await launchApp(page, await createUser({ isVisibleToRecruiters: false }), { path: '/unlocks' });
  await expect(page.getByText('Your profile is hidden')).toBeVisible();
  await captureScreen(page, 'unlocks/hidden');
});

test('unlocks loading', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/unlocks`, () => {});
  await launchApp(page, user, { path: '/unlocks' });
  await expect(page.getByLabel('Loading unlocks')).toBeVisible();
  await captureScreen(page, 'unlocks/loading');
});

test('notification prompt', async ({ page }) => {
  await launchApp(page, await createAccount(), { notificationPermission: 'undetermined' });
  await page.getByLabel('Name', { exact: true }).fill('Amara Okoye');
  await page.getByLabel('Graduation year').fill('2027');
  await getButton(page, 'Continue').tap();
  await expect(page.getByRole('switch')).toBeVisible();
  await getButton(page, 'Continue').tap();
  await page.getByRole('checkbox', { name: 'Finance' }).tap();
  await page.getByLabel('Where do you want to work?').fill('London');
  await getButton(page, 'Finish').tap();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'notification-prompt/content');
});
