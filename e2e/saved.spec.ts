import type { Page } from '@playwright/test';
import {
  advanceClockUntilVisible,
  expect,
  expireJob,
  getButton,
  getDateFromNow,
  goOffline,
  goOnline,
  launchApp,
  longPress,
  openTab,
  pauseClock,
  publishJob,
  publishJobs,
  readDeviceLog,
  relaunchApp,
  swipe,
  test,
} from './support';
import { fetchFavouriteJobIds, saveJobs } from './support/favourites';
import { getJobCard, searchJobs } from './support/jobs';
import { TIME_ZONE } from './support/timeZone';

// The Swedish locale writes YYYY-MM-DD HH:MM.
const LOCAL_TIME_FORMAT = new Intl.DateTimeFormat('sv', {
  timeZone: TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

async function readReminderTimes(page: Page) {
  const { reminders } = await readDeviceLog(page);
  return reminders.deadline?.map(({ date }) => LOCAL_TIME_FORMAT.format(new Date(date)));
}

test('acceptance 6: a job saved offline appears on a second device after reconnecting', async ({
  page,
  secondPage,
  user,
}) => {
  const job = await publishJob({ title: 'Treasury Analyst' });
  await launchApp(page, user);
  await searchJobs(page, job.company);
  await expect(page.getByTestId(/^job-card-/)).toHaveCount(1);
  await goOffline(page);

  await longPress(getJobCard(page, job));
  await expect(getButton(page, 'Remove Treasury Analyst from Saved')).toBeVisible();
  expect(await fetchFavouriteJobIds(user)).toEqual([]);
  await goOnline(page);
  await expect.poll(() => fetchFavouriteJobIds(user)).toEqual([job.id]);

  await launchApp(secondPage, user);
  await openTab(secondPage, 'Saved');
  await expect(getJobCard(secondPage, job)).toContainText('Saved today');
});

test('acceptance 12: a saved job past its deadline is greyed as Closed, with Apply disabled', async ({
  page,
  user,
}) => {
  const job = await publishJob({ deadline: getDateFromNow(20) });
  await saveJobs(user, [job]);
  await launchApp(page, user);
  await openTab(page, 'Saved');
  const card = getJobCard(page, job);
  await expect(card).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await expireJob(job);
  await relaunchApp(page);
  await openTab(page, 'Saved');

  await expect(card.getByText('Closed')).toBeVisible();
  await expect(card).toHaveCSS('background-color', 'rgb(233, 237, 243)');
  await card.tap();
  await expect(getButton(page, 'Apply')).toBeDisabled();
});

test('a swipe removes a row, and Undo restores its position', async ({ page, user }) => {
  const jobs = await publishJobs([{}, {}, {}]);
  await saveJobs(user, jobs);
  await page.clock.install();
  await launchApp(page, user);
  await openTab(page, 'Saved');
  const cards = page.getByTestId(/^job-card-/);
  await expect(cards).toHaveCount(3);

  await pauseClock(page);
  await swipe(cards.nth(1), 'left', 160);
  await advanceClockUntilVisible(getButton(page, 'Undo'));
  await expect(cards).toHaveText([/Analyst 1/, /Analyst 3/]);
  await getButton(page, 'Undo').tap();
  await page.clock.resume();

  await expect(cards).toHaveText([/Analyst 1/, /Analyst 2/, /Analyst 3/]);
  await expect.poll(() => fetchFavouriteJobIds(user)).toEqual(jobs.map(({ id }) => id));
});

test('Closing soon lists the jobs in their last week', async ({ page, user }) => {
  await saveJobs(
    user,
    await publishJobs([{ deadline: getDateFromNow(30) }, { deadline: getDateFromNow(4) }, {}]),
  );
  await launchApp(page, user);
  await openTab(page, 'Saved');

  await page.getByRole('radio', { name: 'Closing soon · 1' }).tap();

  await expect(page.getByTestId(/^job-card-/)).toHaveText([/Analyst 2.*Closes in \d days/]);
});

test('a saved job has reminders at 09:00 until it is removed', async ({ page, user }) => {
  const job = await publishJob({ deadline: '2099-03-10' });
  await saveJobs(user, [job]);
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect.poll(() => readReminderTimes(page)).toEqual(['2099-03-07 09:00', '2099-03-09 09:00']);

  await getButton(page, `Remove ${job.title} from Saved`).tap();

  await expect.poll(() => readReminderTimes(page)).toEqual([]);
});
