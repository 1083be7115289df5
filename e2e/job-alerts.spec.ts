import {
  advanceClockUntilVisible,
  expect,
  getButton,
  launchApp,
  pauseClock,
  publishJob,
  test,
} from './support';
import { getJobCard, openJobAlerts, searchJobs } from './support/jobs';

test('an alert counts a new job until it is opened', async ({ page, user }) => {
  const { company, companyId } = await publishJob();
  await launchApp(page, user);
  await searchJobs(page, company);
  await getButton(page, 'Alert me').tap();
  await expect(getButton(page, 'Alert on')).toBeVisible();

  const newJob = await publishJob({ company, companyId, title: 'Risk Intern' });
  await openJobAlerts(page);
  await getButton(page, /1 new job/).tap();
  await expect(getJobCard(page, newJob)).toBeVisible();

  await getButton(page, 'Back').tap();
  await expect(getButton(page, /No new jobs/)).toBeVisible();
});

test('an eleventh alert is refused until one is deleted', async ({ page, user }) => {
  for (let index = 0; index < 10; index++) {
    await user.sendRequest('POST', '/job-alerts', { search: { q: `analyst ${index}` } });
  }
  await page.clock.install();
  await launchApp(page, user);
  await searchJobs(page, 'engineer');

  await pauseClock(page);
  await getButton(page, 'Alert me').tap();
  await advanceClockUntilVisible(getButton(page, 'Manage'));
  await getButton(page, 'Manage').tap();
  await page.clock.resume();
  await getButton(page, 'Delete alert for “analyst 9”').tap();
  await expect(page.getByText('9 of 10 alerts')).toBeVisible();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Alert me').tap();

  await expect(getButton(page, 'Alert on')).toBeVisible();
});
