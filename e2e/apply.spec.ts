import {
  expect,
  getButton,
  goOffline,
  launchApp,
  publishJob,
  relaunchApp,
  sendBackOfficeRequest,
  test,
} from './support';
import { getEmployerPage, launchAtJob, openHiddenCompanies } from './support/jobDetail';
import { getJobCard, searchJobs } from './support/jobs';

const CV_FILE = { name: 'amara-cv.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

test('an application is submitted with a CV attached', async ({ page, user }) => {
  await launchAtJob(page, user, await publishJob());
  await getButton(page, 'Apply').tap();
  const employerPage = getEmployerPage(page);

  await employerPage.getByLabel('Full name').fill('Amara Okoye');
  await employerPage.getByLabel('Email').fill('amara@example.com');
  await employerPage.getByLabel('CV').setInputFiles(CV_FILE);
  await employerPage.getByRole('button', { name: 'Submit application' }).click();

  await expect(employerPage.getByText('Application received')).toBeVisible();
  await expect(employerPage.getByText(CV_FILE.name)).toBeVisible();
});

test('staying on a started application keeps its input', async ({ page, user }) => {
  await launchAtJob(page, user, await publishJob());
  await getButton(page, 'Apply').tap();
  const nameField = getEmployerPage(page).getByLabel('Full name');
  await nameField.click();
  await nameField.fill('Amara Okoye');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Stay').tap();

  await expect(nameField).toHaveValue('Amara Okoye');
});

test('an opened job is readable after an offline restart', async ({ page, user }) => {
  const job = await publishJob();
  await launchAtJob(page, user, job);
  await page.waitForFunction((jobId) => localStorage.getItem('persist:recentJobs')?.includes(jobId), job.id);

  await goOffline(page);
  await relaunchApp(page, `/jobs/${job.id}`);

  await expect(page.getByText(job.description)).toBeVisible();
});

test('hiding a company removes its jobs from search', async ({ page, user }) => {
  const job = await publishJob();
  await launchAtJob(page, user, job);

  await getButton(page, 'More options').tap();
  await getButton(page, /^Hide /).tap();
  await expect(page.getByText('You’ve hidden this company.')).toBeVisible();
  await getButton(page, 'Back').tap();
  await searchJobs(page, job.company);

  await expect(page.getByText('No matches')).toBeVisible();
});

test('unhiding a company from the list returns its jobs to search', async ({ page, user }) => {
  const job = await publishJob();
  await user.sendRequest('PUT', `/hidden-companies/${job.companyId}`);
  await launchApp(page, user);
  await openHiddenCompanies(page);

  await getButton(page, `Unhide ${job.company}`).tap();
  await getButton(page, 'Browse jobs').tap();
  await searchJobs(page, job.company);

  await expect(getJobCard(page, job)).toBeVisible();
});

test('a report reaches the back office', async ({ page, user }) => {
  const job = await publishJob();
  await launchAtJob(page, user, job);

  await getButton(page, 'More options').tap();
  await getButton(page, /^Report this job/).tap();
  await page.getByRole('radio', { name: 'It looks like a scam' }).tap();
  await getButton(page, 'Send report').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  const { items } = await sendBackOfficeRequest<{ items: object[] }>('GET', '/back-office/job-reports');
  expect(items).toContainEqual(expect.objectContaining({ jobId: job.id, reason: 'scam' }));
});
