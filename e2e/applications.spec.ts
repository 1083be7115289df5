import {
  advanceClockUntilVisible,
  expect,
  getButton,
  goOffline,
  goOnline,
  launchApp,
  pauseClock,
  publishJob,
  test,
} from './support';
import { launchAtJob, openApplications } from './support/jobDetail';

test('"Yes, I applied" on return from Apply lists the job under Applications', async ({ page, user }) => {
  const job = await publishJob();
  await launchAtJob(page, user, job);

  await getButton(page, 'Apply').tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'Yes, I applied').tap();
  await getButton(page, 'Back').tap();
  await openApplications(page);

  await expect(page.getByRole('checkbox', { name: 'Applied: 1' })).toBeVisible();
  await expect(page.getByTestId(`application-${job.id}`)).toContainText(job.title);
});

test('a stage and a note changed offline reach the server on reconnection', async ({ page, user }) => {
  const job = await publishJob();
  await user.sendRequest('PUT', `/applications/${job.id}`, { stage: 'applied' });
  await launchApp(page, user);
  await openApplications(page);
  await expect(getButton(page, 'Change stage')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Change stage').tap();
  await page.getByRole('radio', { name: 'Interviewing' }).tap();
  await getButton(page, 'Add note').tap();
  await page.getByLabel('Private note').fill('Call with Sam on Friday');
  await getButton(page, 'Save note').tap();
  await expect(getButton(page, 'Edit note')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => user.sendRequest('GET', '/applications'))
    .toMatchObject({ items: [{ stage: 'interviewing', note: 'Call with Sam on Friday' }] });
});

test('Undo restores a removed application with its note and dates', async ({ page, user }) => {
  const job = await publishJob();
  const path = `/applications/${job.id}`;
  await user.sendRequest('PUT', path, { stage: 'applied', changedAt: '2025-03-01T12:00:00.000Z' });
  await user.sendRequest('PUT', path, { stage: 'offer', note: 'Reply by Friday' });
  const expectedApplications = await user.sendRequest('GET', '/applications');
  await page.clock.install();
  await launchApp(page, user);
  await openApplications(page);

  await getButton(page, 'Change stage').tap();
  await expect(getButton(page, 'Remove application')).toBeInViewport({ ratio: 1 });
  await pauseClock(page);
  await getButton(page, 'Remove application').tap();
  await advanceClockUntilVisible(getButton(page, 'Undo'));
  const noteResponse = page.waitForResponse((response) =>
    /Reply by Friday/.test(response.request().postData() ?? ''),
  );
  await getButton(page, 'Undo').tap();
  await page.clock.resume();
  await noteResponse;

  expect(await user.sendRequest('GET', '/applications')).toEqual(expectedApplications);
});
