import { captureScreen, getApiUrl, getButton, goOffline, launchApp, publishJobs, test } from '../support';
import { getJobCard, openJobAlerts } from '../support/jobs';

const SEARCHES = [
  {
    q: 'graduate sustainability and climate risk analyst with rotations in research, policy and client work',
  },
  { topic: 'law', kind: 'internship', location: 'Singapore', postedWithin: '7', visaSponsorship: true },
  { q: 'analyst', location: 'London, England, United Kingdom', workMode: 'hybrid' },
];

test('Job alerts and their results', async ({ page, user }) => {
  for (const search of SEARCHES) await user.sendRequest('POST', '/job-alerts', { search });
  const [job] = await publishJobs([
    { title: 'Climate Risk Analyst', workMode: 'hybrid' },
    { title: 'Graduate Credit Analyst', workMode: 'hybrid' },
  ]);
  await launchApp(page, user);
  await openJobAlerts(page);
  await getButton(page, /\d new jobs/).waitFor();
  await captureScreen(page, 'job-alerts/content');

  await getButton(page, /\d new jobs/).tap();
  await getJobCard(page, job).waitFor();
  await captureScreen(page, 'job-alerts/results');

  await getButton(page, 'Back').tap();
  await getButton(page, /^“graduate/).tap();
  await page.getByText('No open jobs yet').waitFor();
  await captureScreen(page, 'job-alerts/results-empty');

  await getButton(page, 'Back').tap();
  await goOffline(page);
  await captureScreen(page, 'job-alerts/offline');
});

test('Job alerts: error and empty', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/job-alerts' });
  await launchApp(page, user);
  await openJobAlerts(page);
  await page.getByText('We couldn’t load your alerts').waitFor();
  await captureScreen(page, 'job-alerts/error');

  await user.setFaults({ serverErrorPath: null });
  await getButton(page, 'Retry').tap();
  await getButton(page, 'Search jobs').waitFor();
  await captureScreen(page, 'job-alerts/empty');
});

test('Job alerts: loading', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/job-alerts`, () => {});
  await launchApp(page, user);
  await openJobAlerts(page);
  await captureScreen(page, 'job-alerts/loading');
});
