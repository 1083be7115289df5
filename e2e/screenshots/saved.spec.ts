import {
  captureScreen,
  expect,
  expireJob,
  getApiUrl,
  getDateFromNow,
  goOffline,
  launchApp,
  openTab,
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
      createdAt: `${getDateFromNow(-3 * index ** 2)}T00:00:00Z`,
    });
  }
  await user.sendRequest('PUT', `/applications/${jobs[1].id}`, { stage: 'applied' });
  await expireJob(jobs[2]);
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect(page.getByText('Saved 3 days ago')).toBeVisible();
  await captureScreen(page, 'saved/jobs');

  await page.getByRole('radio', { name: 'Closing soon' }).tap();
  await goOffline(page);
  await captureScreen(page, 'saved/closing-soon-offline');

  await page.getByRole('button', { name: `Remove ${jobs[0].title} from Saved` }).tap();
  await expect(page.getByText('Nothing is closing soon')).toBeVisible();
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
