import {
  expect,
  expireJob,
  getDateFromNow,
  goOffline,
  goOnline,
  launchApp,
  longPress,
  openTab,
  publishJob,
  publishJobs,
  readDeviceLog,
  relaunchApp,
  swipe,
  test,
  type User,
} from './support';

const LONDON_TIME_FORMAT = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Saves `jobs` so that Saved lists them in the given order. */
async function saveJobs(user: User, jobs: { id: string }[]) {
  for (const job of [...jobs].reverse()) await user.sendRequest('PUT', `/favourites/${job.id}`, {});
}

test('acceptance 6: a job saved offline appears on a second device after reconnecting', async ({
  page,
  secondPage,
  user,
}) => {
  const job = await publishJob({ title: 'Treasury Analyst' });
  await launchApp(page, user);
  await openTab(page, 'Jobs');
  await page.getByRole('searchbox').fill(job.company);
  await expect(page.getByTestId(/^job-card-/)).toHaveCount(1);
  await goOffline(page);

  await longPress(page.getByTestId(`job-card-${job.id}`));
  await expect(page.getByRole('button', { name: 'Remove Treasury Analyst from Saved' })).toBeVisible();
  expect(await user.sendRequest('GET', '/favourites')).toEqual({ items: [] });
  await goOnline(page);
  await expect
    .poll(() => user.sendRequest('GET', '/favourites'))
    .toMatchObject({ items: [{ jobId: job.id }] });

  await launchApp(secondPage, user);
  await openTab(secondPage, 'Saved');
  await expect(secondPage.getByTestId(`job-card-${job.id}`)).toContainText('Saved today');
});

test('acceptance 12: a saved job past its deadline is greyed as Closed, with Apply disabled', async ({
  page,
  user,
}) => {
  const job = await publishJob({ deadline: getDateFromNow(20) });
  await saveJobs(user, [job]);
  await launchApp(page, user);
  await openTab(page, 'Saved');
  const card = page.getByTestId(`job-card-${job.id}`);
  await expect(card).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await expireJob(job);
  await relaunchApp(page);
  await openTab(page, 'Saved');

  await expect(card.getByText('Closed')).toBeVisible();
  await expect(card).toHaveCSS('background-color', 'rgb(233, 237, 243)');
  await card.tap();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeDisabled();
});

test('a swipe removes a row, and Undo restores its position', async ({ page, user }) => {
  const jobs = await publishJobs([{}, {}, {}]);
  await saveJobs(user, jobs);
  await launchApp(page, user);
  await openTab(page, 'Saved');
  const cards = page.getByTestId(/^job-card-/);

  await swipe(cards.nth(1), 'left', 160);
  await expect(cards).toHaveText([/Analyst 1/, /Analyst 3/]);
  await page.getByRole('button', { name: 'Undo', exact: true }).tap();

  await expect(cards).toHaveText([/Analyst 1/, /Analyst 2/, /Analyst 3/]);
  await expect
    .poll(() => user.sendRequest('GET', '/favourites'))
    .toMatchObject({ items: jobs.map(({ id }) => ({ jobId: id })) });
});

test('Closing soon lists the jobs in their last week', async ({ page, user }) => {
  await saveJobs(
    user,
    await publishJobs([{ deadline: getDateFromNow(30) }, { deadline: getDateFromNow(4) }, {}]),
  );
  await launchApp(page, user);
  await openTab(page, 'Saved');

  await page.getByRole('radio', { name: 'Closing soon · 1' }).tap();

  await expect(page.getByTestId(/^job-card-/)).toHaveText([/Analyst 2.*Closes in \d days/]);
});

test('deadline reminders are set for 09:00 and follow Saved', async ({ page, user }) => {
  const expectedTimes = [`${getDateFromNow(7)} 09:00`, `${getDateFromNow(9)} 09:00`];
  const job = await publishJob({ deadline: getDateFromNow(10) });
  await saveJobs(user, [job]);
  const getReminderTimes = async () =>
    (await readDeviceLog(page)).reminders.deadline?.map(({ date }) =>
      LONDON_TIME_FORMAT.format(new Date(date)),
    );

  await launchApp(page, user);
  await openTab(page, 'Saved');
  await expect.poll(getReminderTimes).toEqual(expectedTimes);
  await page.getByRole('button', { name: `Remove ${job.title} from Saved` }).tap();

  await expect.poll(getReminderTimes).toEqual([]);
});
