import {
  captureScreen,
  expect,
  getApiUrl,
  getButton,
  getDateFromNow,
  goOffline,
  launchApp,
  publishJob,
  test,
} from '../support';
import { openApplications } from '../support/jobDetail';

const APPLICATIONS = [
  { title: 'MBA Summer Associate', company: 'Orrery Partners', stages: ['applied'] },
  {
    title: 'Graduate Analyst, Sustainable Investing',
    company: 'Halden Capital',
    stages: ['applied', 'interviewing'],
    note: 'Second round with Priya on Thursday. Prepare a five-minute stock pitch.',
  },
  {
    title: '夏季実習エンジニア Graduate Programme in Quantitative Research, '.repeat(5).slice(0, 260),
    company: 'Fernway',
    stages: ['applied', 'interviewing', 'rejected'],
  },
];

test('list and sheets', async ({ page, user }) => {
  for (const { stages, note, ...jobFields } of APPLICATIONS) {
    const job = await publishJob(jobFields);
    for (const [index, stage] of stages.entries()) {
      const changedAt = `${getDateFromNow(6 * index - 20)}T12:00:00Z`;
      await user.sendRequest('PUT', `/applications/${job.id}`, { stage, note, changedAt });
    }
  }
  await launchApp(page, user);
  await openApplications(page);
  await expect(getButton(page, 'Edit note')).toBeVisible();
  await captureScreen(page, 'applications/list');

  await getButton(page, 'Change stage').nth(1).tap();
  await captureScreen(page, 'applications/stage');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Edit note').tap();
  await captureScreen(page, 'applications/note');
  await getButton(page, 'Cancel').tap();

  await goOffline(page);
  await page.getByRole('checkbox', { name: 'Offer: 0' }).tap();
  await captureScreen(page, 'applications/empty-stage-offline');
});

test('error, then empty', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/applications' });
  await launchApp(page, user);
  await openApplications(page);
  await expect(page.getByText('We couldn’t load your applications')).toBeVisible();
  await captureScreen(page, 'applications/error');

  await user.setFaults({ serverErrorPath: null });
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('Track every application')).toBeVisible();
  await captureScreen(page, 'applications/empty');
});

test('loading', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/applications`, () => {});
  await launchApp(page, user);
  await openApplications(page);
  await captureScreen(page, 'applications/loading');
});
