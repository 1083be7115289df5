import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  expireJob,
  getApiUrl,
  getButton,
  getDateFromNow,
  goOffline,
  launchApp,
  openTab,
  publishItems,
  publishJobs,
  setAppState,
  test,
} from '../support';
import { getJobCard, getSearchField, openCompany } from '../support/jobs';

const CITIES = [
  'London',
  'Paris',
  'Berlin',
  'Madrid',
  'Rome',
  'Oslo',
  'Lisbon',
  'Dublin',
  'Vienna',
  'Prague',
];

function waitForJobs(page: Page) {
  return page
    .getByRole('button', { name: /Posted (today|yesterday|\d)/ })
    .first()
    .waitFor();
}

test('Jobs: results and filters', { tag: '@fixtures' }, async ({ page, user }) => {
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await waitForJobs(page);
  await captureScreen(page, 'jobs/content');

  for (const filterName of ['Topic', 'Posted', 'Work mode', 'Type']) {
    await getButton(page, filterName).tap();
    await captureScreen(page, `jobs/filter-${filterName.toLowerCase().replace(' ', '-')}`);
    await getButton(page, 'Close').tap();
  }

  await getButton(page, 'Location').tap();
  await page.getByLabel('City, region or country').fill('Lond');
  await getButton(page, 'London, United Kingdom').waitFor();
  await captureScreen(page, 'jobs/filter-location');
  await getButton(page, 'London, United Kingdom').tap();

  await getButton(page, /^All filters/).tap();
  await captureScreen(page, 'jobs/filter-all');
  await getButton(page, 'Show jobs').tap();

  await getSearchField(page).tap();
  await getSearchField(page).fill('analyst');
  await page.getByText('Best match').waitFor();
  await page.getByLabel('Searching').waitFor({ state: 'detached' });
  await getButton(page, /^Save /)
    .first()
    .tap();
  await captureScreen(page, 'jobs/filtered');
});

test('Jobs: no matches and recent searches', async ({ page, user }) => {
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  for (const query of ['marketing intern', 'data analyst', 'enginer']) {
    await getSearchField(page).fill(query);
    await getSearchField(page).press('Enter');
  }
  await page.getByText('Did you mean').waitFor();
  await captureScreen(page, 'jobs/suggestion');

  await getButton(page, 'Clear search').tap();
  await getSearchField(page).tap();
  await captureScreen(page, 'jobs/recent-searches');

  await getSearchField(page).fill('zookeeper');
  await getButton(page, 'Sponsors visas').tap();
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'jobs/empty');
});

test('Jobs: loading', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/jobs`, () => {});
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await captureScreen(page, 'jobs/loading');
});

test('Jobs: failures and offline', { tag: '@fixtures' }, async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/jobs' });
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'jobs/error');

  await user.setFaults({ serverErrorPath: null });
  await getButton(page, 'Retry').tap();
  await waitForJobs(page);

  await user.setFaults({ serverErrorPath: '/jobs' });
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await page.getByText('We couldn’t refresh jobs').waitFor();
  await captureScreen(page, 'jobs/retry-banner');

  await goOffline(page);
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'jobs/offline');

  await getSearchField(page).fill('analyst');
  await page.getByRole('heading', { name: "You're offline" }).waitFor();
  await captureScreen(page, 'jobs/offline-search');
});

test('Jobs: the next page fails', async ({ page, user }) => {
  await page.route(/\/jobs\?.*cursor=/, (route) => route.fulfill({ status: 500 }));
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await waitForJobs(page);

  const footer = page.getByText('We couldn’t load more');
  await expect(async () => {
    await page.getByTestId('job-list').evaluate((list) => void (list.scrollTop = list.scrollHeight));
    await expect(footer).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'jobs/next-page-error', footer);
});

test('Jobs: a response that the list cannot render', async ({ page, user, pageProblems }) => {
  await page.route(`${getApiUrl()}/jobs`, (route) => route.fulfill({ json: { items: [{ id: '1' }] } }));
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await getButton(page, 'Restart GradDeck').waitFor();
  // React logs the error that the boundary caught.
  pageProblems.length = 0;
  await captureScreen(page, 'app/error-boundary');
});

test('Jobs: awkward data', async ({ page, user }) => {
  const jobs = await publishJobs([
    {
      title: 'Graduate Analyst, Sustainable Investing and Climate Risk Programme. '.repeat(4).slice(0, 260),
      location: CITIES.join('; '),
      kind: 'internship',
      deadline: getDateFromNow(3),
      salary: { minimum: 80_000, maximum: 80_000, currency: 'PKR', period: 'month' },
      workMode: 'hybrid',
      visaSponsorship: true,
    },
    { title: '夏季実習エンジニア（機械学習・データ分析）', location: '東京', deadline: getDateFromNow(1) },
    { title: '<New Graduate> R&D Analyst 🇺🇸', location: '' },
  ]);
  const [{ companyId, company }] = jobs;
  await publishItems('companies', [{ id: companyId, name: company, logoUrl: `${getApiUrl()}/health` }]);
  await user.sendRequest('PUT', `/applications/${jobs[1].id}`, { stage: 'interviewing' });
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await getSearchField(page).fill(company);
  await page.getByText('Best match').waitFor();
  await getJobCard(page, jobs[0]).waitFor();
  await captureScreen(page, 'jobs/awkward');
});

test('Company', async ({ page, user }) => {
  const [job] = await publishJobs([
    { title: 'Graduate Analyst', company: 'Marlowe & Finch', workMode: 'hybrid' },
  ]);
  const description =
    'Marlowe & Finch invests in the businesses that will run a low-carbon economy, from grid batteries to ' +
    'heat pumps. Graduates join a team of twelve, rotate through research, risk and client work, and present ' +
    'their own investment case to the partners within their first year.';
  await publishItems('companies', [{ id: job.companyId, name: job.company, description }]);

  await openCompany(page, user, job);
  await getJobCard(page, job).waitFor();
  await captureScreen(page, 'company/content');

  await expireJob(job);
  await openCompany(page, user, job);
  await page.getByText('No open jobs right now').waitFor();
  await captureScreen(page, 'company/empty');

  await user.sendRequest('PUT', `/hidden-companies/${job.companyId}`);
  await openCompany(page, user, job);
  await getButton(page, 'Unhide company').waitFor();
  await captureScreen(page, 'company/hidden');

  await user.setFaults({ serverErrorPath: '/hidden-companies' });
  await openCompany(page, user, job);
  await page.getByText('We couldn’t load jobs').waitFor();
  await captureScreen(page, 'company/error');

  await user.setFaults({ serverErrorPath: null });
  await user.sendRequest('DELETE', `/hidden-companies/${job.companyId}`);
  await page.route(/\/jobs\?companyId=/, () => {});
  await openCompany(page, user, job);
  await getButton(page, 'Read more').waitFor();
  await captureScreen(page, 'company/loading');
});
