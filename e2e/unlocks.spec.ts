import {
  expect,
  getButton,
  getPushBanner,
  getTab,
  launchApp,
  pauseClock,
  publishJob,
  relaunchFromNotification,
  test,
  unlockProfile,
} from './support';
import { getJobCard } from './support/jobs';
import { getUnseenCount, openFromProfile } from './support/profile';

test('acceptance 10: tapping an unlock notification opens Unlocks with the entry marked seen', async ({
  page,
  user,
}) => {
  const job = await publishJob();
  const tokenRegistration = page.waitForResponse('**/me/push-token');
  await page.clock.install();
  await launchApp(page, user);
  await tokenRegistration;

  await pauseClock(page);
  const unlock = await unlockProfile(user.id, job.companyId);
  await getPushBanner(page).filter({ hasText: job.company }).tap();
  await page.clock.resume();

  await expect(page.getByTestId(`unlock-${unlock.id}`)).toContainText(job.company);
  await expect.poll(() => getUnseenCount(user)).toBe(0);
});

test('without push, the Profile tab counts unseen unlocks until Unlocks is opened', async ({
  page,
  user,
}) => {
  await user.createUnlock();
  await user.createUnlock();
  await launchApp(page, user, { notificationPermission: 'denied' });
  await expect(getTab(page, 'Profile')).toHaveAccessibleName('Profile, 2 new');

  await openFromProfile(page, /^Profile views/);
  await expect.poll(() => getUnseenCount(user)).toBe(0);
  await getButton(page, 'Back').tap();

  await expect(getTab(page, 'Profile')).toHaveAccessibleName('Profile');
});

test('a notification tap that starts the app opens Unlocks above the deck', async ({ page, user }) => {
  await launchApp(page, user);
  await expect(getTab(page, 'Deck')).toBeVisible();

  await relaunchFromNotification(page, { title: 'Profile unlocked', body: '', data: { type: 'unlock' } });

  await expect(page.getByRole('heading', { name: 'Unlocks' })).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('heading', { name: 'Today’s deck' })).toBeVisible();
});

test('an entry opens that company’s jobs', async ({ page, user }) => {
  const job = await publishJob();
  const unlock = await unlockProfile(user.id, job.companyId);
  await launchApp(page, user, { path: '/unlocks', notificationPermission: 'denied' });

  await page.getByTestId(`unlock-${unlock.id}`).tap();

  await expect(getJobCard(page, job)).toBeVisible();
});
