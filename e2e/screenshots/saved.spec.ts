import moment from 'moment';
import {
  advanceClockUntilVisible,
  captureScreen,
  captureWhilePaused,
  expect,
  expireJob,
  getApiUrl,
  getDateFromNow,
  goOffline,
  launchApp,
  openTab,
  pauseClock,
  publishJob,
  test,
} from '../support';

test('saved jobs', async ({ page, user }) => {
  const jobs = await Promise.all([
    publishJob({
      title: 'Graduate Analyst, Sustainable Investing',
      company: 'Halden Capital',
      deadline: getDateFromNow(3),
    }),
    publishJob({ title: 'MBA Summer Associate', company: 'Orrery Partners', location: 'Singapore' }),
    publishJob({ title: 'Marketing Intern', company: 'Fernway', location: 'Manchester' }),
    publishJob({
      title: '夏季実習エンジニア Graduate Programme in Quantitative Research, '.repeat(5).slice(0, 260),
    }),
  ]);
  for (const [index, job] of jobs.entries()) {
    await user.sendRequest('PUT', `/favourites/${job.id}`, {
      createdAt: moment()
        .subtract(3 * index ** 2, 'days')
        .toISOString(),
    });
  }
  await user.sendRequest('PUT', `/applications/${jobs[1].id}`, { stage: 'applied' });
  await expireJob(jobs[2]);
  await page.clock.install();
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect(page.getByText('Saved 3 days ago')).toBeVisible();
  await captureScreen(page, 'saved/jobs');

  await page.getByRole('radio', { name: 'Closing soon' }).tap();
  await goOffline(page);
  await captureScreen(page, 'saved/closing-soon-offline');

  await pauseClock(page);
  await page.getByRole('button', { name: `Remove ${jobs[0].title} from Saved` }).tap();
  await advanceClockUntilVisible(page.getByText('Nothing is closing soon'));
  await captureWhilePaused(page, 'saved/undo');
  await page.clock.resume();
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeHidden();
  await captureScreen(page, 'saved/closing-soon-empty');
});

test('error, then empty', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/favourites' });
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect(page.getByText('We couldn’t load your saved jobs')).toBeVisible();
  await captureScreen(page, 'saved/error');

  await user.setFaults({ serverErrorPath: null });
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText('Long-press a job to save it')).toBeVisible();
  await captureScreen(page, 'saved/empty');
});

test('loading', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/favourites`, () => {});
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect(page.getByLabel('Loading jobs')).toBeVisible();
  await captureScreen(page, 'saved/loading');
});
