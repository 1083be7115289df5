import {
  captureScreen,
  expect,
  getApiUrl,
  getButton,
  getDateFromNow,
  goOffline,
  goOnline,
  launchApp,
  openTab,
  publishItems,
  publishJob,
  publishJobs,
  test,
} from '../support';
import { getEmployerPage, launchAtJob } from '../support/jobDetail';
import { getJobCard } from '../support/jobs';

const ANALYST_JOB: Parameters<typeof publishJob>[0] = {
  title: 'Graduate Analyst, Sustainable Investing',
  company: 'Halden Capital',
  deadline: getDateFromNow(3),
  salary: { minimum: 38_000, maximum: 42_000, currency: 'GBP', period: 'year' },
  workMode: 'hybrid',
  visaSponsorship: true,
  description: [
    'Join a two-year programme with rotations in research, portfolio risk and client teams.',
    '## What you will do',
    '- Research companies and their climate plans\n- Build models, with a mentor beside you',
  ].join('\n\n'),
};

test('content, menu and report', async ({ page, user }) => {
  const [job] = await publishJobs([
    { ...ANALYST_JOB },
    { company: 'Halden Capital', title: 'Graduate Analyst, Investing' },
  ]);
  await publishItems('companies', [
    { id: job.companyId, name: job.company, description: 'We invest pensions in cleaner industry.' },
  ]);
  await launchAtJob(page, user, job);
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'job-detail/content');

  await page.getByTestId('job-detail').evaluate((element) => void (element.scrollTop = 600));
  await captureScreen(page, 'job-detail/scrolled');

  await getButton(page, 'More options').tap();
  await captureScreen(page, 'job-detail/menu');

  await user.setFaults({ serverErrorPath: '/jobs' });
  await getButton(page, /^Report this job/).tap();
  await page.getByRole('radio', { name: 'It’s closed' }).tap();
  await getButton(page, 'Send report').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'job-detail/report-error');
});

test('awkward data on a closed job of a hidden company', async ({ page, user }) => {
  const job = await publishJob({
    title: '夏季実習エンジニア Graduate Programme in Quantitative Research, '.repeat(5).slice(0, 260),
    company: 'Featherstonehaugh, Cholmondeley and Wriothesley Partners LLP',
    location: 'London; Paris; Berlin; Madrid; Tokyo; Singapore; Sydney; Toronto; Dublin; Zürich',
    status: 'closed',
  });
  const brokenUrl = `${getApiUrl()}/dev/missing.png`;
  await publishItems('companies', [
    { id: job.companyId, name: job.company, logoUrl: brokenUrl, coverImageUrl: brokenUrl },
  ]);
  await user.sendRequest('PUT', `/hidden-companies/${job.companyId}`);
  await user.sendRequest('PUT', `/applications/${job.id}`, { stage: 'interviewing' });
  await launchAtJob(page, user, job);
  await expect(page.getByText('You’ve hidden this company.')).toBeVisible();
  await captureScreen(page, 'job-detail/closed');

  await page.getByTestId('job-detail').evaluate((element) => void (element.scrollTop = 640));
  await captureScreen(page, 'job-detail/missing-facts');
});

test('offline, with only the summary', async ({ page, user }) => {
  const job = await publishJob(ANALYST_JOB);
  await user.sendRequest('PUT', `/favourites/${job.id}`, {});
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect(getJobCard(page, job)).toBeVisible();
  await goOffline(page);
  await getJobCard(page, job).tap();
  await captureScreen(page, 'job-detail/offline');

  await getButton(page, 'Apply').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'apply/offline');

  await goOnline(page);
  await expect(page.getByText('We couldn’t load this page')).toBeVisible();
  await captureScreen(page, 'apply/error');
});

test('error, not found and loading', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/jobs' });
  await launchApp(page, user, { path: '/jobs/unknown' });
  await expect(page.getByText('We couldn’t load this job')).toBeVisible();
  await captureScreen(page, 'job-detail/error');

  await user.setFaults({ serverErrorPath: null });
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('We can’t find this job')).toBeVisible();
  await captureScreen(page, 'job-detail/not-found');

  await page.route(`${getApiUrl()}/jobs/unknown`, () => {});
  await page.goto('/jobs/unknown');
  await expect(page.getByLabel('Loading the job')).toBeVisible();
  await captureScreen(page, 'job-detail/loading');
});

test('Apply and its prompts', async ({ page, user }) => {
  await launchAtJob(page, user, await publishJob(ANALYST_JOB));
  await getButton(page, 'Apply').tap();
  await getEmployerPage(page).getByLabel('Full name').click();
  await captureScreen(page, 'apply/page');

  await getButton(page, 'Close').tap();
  await captureScreen(page, 'apply/leave');

  await getButton(page, 'Leave').tap();
  await expect(getButton(page, 'Yes, I applied')).toBeVisible();
  await captureScreen(page, 'apply/did-you-apply');
});
