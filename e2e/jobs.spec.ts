import type { Page } from '@playwright/test';
import {
  advanceClockUntilVisible,
  expect,
  getButton,
  getDateFromNow,
  goOffline,
  goOnline,
  type JobInput,
  launchApp,
  longPress,
  openTab,
  pauseClock,
  publishJob,
  publishJobs,
  publishTopic,
  readDeviceLog,
  startTouch,
  test,
} from './support';
import { fetchFavouriteJobIds, saveJobs } from './support/favourites';
import { getJobCard, getSearchField, openCompany, searchJobs } from './support/jobs';

function getResults(page: Page) {
  return page.getByTestId('job-list').getByTestId(/^job-card-/);
}

test('acceptance 3: a long press saves a job with a heart and a haptic', async ({ page, user }) => {
  const job = await publishJob();
  await launchApp(page, user);
  await searchJobs(page, job.company);
  await expect(getResults(page)).toHaveCount(1);

  await longPress(getJobCard(page, job));

  await expect(getButton(page, `Remove ${job.title} from Saved`)).toBeVisible();
  expect((await readDeviceLog(page)).haptics).toHaveLength(1);
  await openTab(page, 'Saved');
  await expect(getJobCard(page, job)).toContainText('Saved today');
  await expect.poll(() => fetchFavouriteJobIds(user)).toEqual([job.id]);
});

test('acceptance 4: a long press removes a saved job, and Undo restores it', async ({ page, user }) => {
  const job = await publishJob();
  await saveJobs(user, [job]);
  await page.clock.install();
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect(getJobCard(page, job)).toBeVisible();
  await searchJobs(page, job.company);
  await expect(getResults(page)).toHaveCount(1);

  await pauseClock(page);
  const touch = await startTouch(getJobCard(page, job));
  await advanceClockUntilVisible(getButton(page, 'Undo'));
  await touch.release();
  await openTab(page, 'Saved');
  await expect(page.getByText('Long-press a job to save it')).toBeVisible();
  await getButton(page, 'Undo').tap();
  await page.clock.resume();

  await expect(getJobCard(page, job)).toBeVisible();
  await expect.poll(() => fetchFavouriteJobIds(user)).toEqual([job.id]);
});

test('each filter narrows a search', async ({ page, user }) => {
  const topic = await publishTopic();
  const fields: Partial<JobInput> = {
    kind: 'internship',
    location: 'Salford, UK',
    topics: [topic.id],
    workMode: 'hybrid',
    visaSponsorship: true,
  };
  const [expectedJob] = await publishJobs([
    fields,
    { ...fields, location: 'Manchester, NH' },
    { ...fields, kind: 'job' },
    { ...fields, topics: [] },
    { ...fields, postedAt: `${getDateFromNow(-20)}T09:00:00Z` },
    { ...fields, workMode: 'on_site' },
    { ...fields, visaSponsorship: false },
  ]);
  await launchApp(page, user);
  await searchJobs(page, expectedJob.company);
  await expect(getResults(page)).toHaveCount(7);

  await getButton(page, 'Location').tap();
  await page.getByLabel('City, region or country').fill('manch');
  await getButton(page, 'Manchester, United Kingdom').tap();
  await expect(getResults(page)).toHaveCount(6);

  await getButton(page, 'Type').tap();
  await page.getByRole('radio', { name: 'Internship' }).tap();
  await expect(getResults(page)).toHaveCount(5);

  await getButton(page, 'All filters, 2 active').tap();
  for (const name of [topic.name, 'Last 7 days', 'Hybrid']) await page.getByRole('radio', { name }).tap();
  await page.getByRole('switch', { name: 'Sponsors visas' }).tap();
  await getButton(page, 'Show jobs').tap();
  await expect(getResults(page)).toHaveCount(1);
  await expect(getJobCard(page, expectedJob)).toBeVisible();
});

test('"Clear filters" brings back the matches', async ({ page, user }) => {
  const job = await publishJob({ kind: 'job' });
  await launchApp(page, user);
  await searchJobs(page, job.company);
  await getButton(page, 'Type').tap();
  await page.getByRole('radio', { name: 'Internship' }).tap();
  await expect(page.getByText('No matches')).toBeVisible();

  await getButton(page, 'Clear filters').tap();

  await expect(getJobCard(page, job)).toBeVisible();
});

test('a misspelt query offers a correction', async ({ page, user }) => {
  await launchApp(page, user);
  await searchJobs(page, 'enginer');

  await getButton(page, 'Did you mean “engineer”?').tap();

  await expect(getResults(page).first()).toContainText('Engineer');
});

test('scrolling loads the next page', async ({ page, user }) => {
  const jobs = await publishJobs(Array.from({ length: 22 }, () => ({})));
  await launchApp(page, user);
  await searchJobs(page, jobs[0].company);

  await expect(async () => {
    await getResults(page).last().scrollIntoViewIfNeeded();
    await expect(getResults(page).last()).toContainText('Graduate Analyst 22', { timeout: 1000 });
  }).toPass();
});

test('a search made offline runs on reconnection', async ({ page, user }) => {
  const job = await publishJob();
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await goOffline(page);

  await getSearchField(page).fill(job.company);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await goOnline(page);

  await expect(getResults(page)).toHaveCount(1);
});

test('a hidden company’s screen shows its jobs again', async ({ page, user }) => {
  const job = await publishJob();
  await user.sendRequest('PUT', `/hidden-companies/${job.companyId}`);
  await openCompany(page, user, job);

  await getButton(page, 'Unhide company').tap();

  await expect(getJobCard(page, job)).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an Auckland job’s deadline keeps its calendar date', async ({ page, user }) => {
    const job = await publishJob({ location: 'Auckland, New Zealand', deadline: '2099-03-01' });

    await launchApp(page, user, { path: `/jobs/${job.id}` });

    await expect(page.getByText('1 Mar 2099')).toBeVisible();
  });
});
