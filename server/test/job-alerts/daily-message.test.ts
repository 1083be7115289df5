import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.ts';
import { requestAs } from '../support/client.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { sentPushMessages } from '../support/push-sender.ts';
import { clock, runScheduledTask } from '../support/server.ts';
import { createUser, registerPushToken } from '../support/users.ts';

async function createAlertWithNewJob(timeZone = 'Europe/London') {
  const user = await createUser({ timeZone });
  await registerPushToken(user, 'device-token');
  const client = requestAs(user);
  await client
    .post('/job-alerts')
    .send({ search: { q: 'analyst' } })
    .expect(200);
  clock.advance(MINUTE_MS);
  return { client, job: await publishJob({ title: 'Risk Analyst' }) };
}

async function runAlertTaskAt(time: string | number) {
  clock.setNow(new Date(time));
  expect(await runScheduledTask('schedule_job_alert_checks')).toEqual([]);
}

it.each([
  ['Europe/London', '2027-01-10T12:00:00Z', '2027-01-11T09:00:00Z'],
  ['Asia/Kathmandu', '2027-01-10T12:00:00Z', '2027-01-11T03:15:00Z'],
  ['America/Los_Angeles', '2027-01-10T12:00:00Z', '2027-01-10T17:00:00Z'],
  // Daylight saving starts, then ends, during the night.
  ['Europe/London', '2027-03-27T12:00:00Z', '2027-03-28T08:00:00Z'],
  ['Europe/London', '2027-10-30T12:00:00Z', '2027-10-31T09:00:00Z'],
])('in %s, first sends an alert created at %s at %s', async (timeZone, createdAt, expectedTime) => {
  clock.setNow(createdAt);
  await createAlertWithNewJob(timeZone);

  await runAlertTaskAt(Date.parse(expectedTime) - MINUTE_MS);
  expect(sentPushMessages).toHaveLength(0);

  await runAlertTaskAt(expectedTime);
  expect(sentPushMessages).toMatchObject([{ title: '1 new job', data: { type: 'job_alert' } }]);
});

it('sends nothing more when the task runs again that day', async () => {
  await createAlertWithNewJob();
  await runAlertTaskAt('2027-01-11T09:00:00Z');
  clock.advance(MINUTE_MS);
  await publishJob({ title: 'Data Analyst' });

  await runAlertTaskAt('2027-01-11T09:15:00Z');

  expect(sentPushMessages).toHaveLength(1);
});

it('sends no second message on a day when the user travels west', async () => {
  const { client } = await createAlertWithNewJob();
  await runAlertTaskAt('2027-01-11T09:00:00Z');
  await client.put('/me/time-zone').send({ timeZone: 'America/New_York' }).expect(204);
  clock.advance(MINUTE_MS);
  await publishJob({ title: 'Data Analyst' });

  await runAlertTaskAt('2027-01-11T14:00:00Z');

  expect(sentPushMessages).toHaveLength(1);
});

it('covers only the jobs that arrived since the last message', async () => {
  await createAlertWithNewJob();
  await runAlertTaskAt('2027-01-11T09:00:00Z');
  clock.advance(MINUTE_MS);
  await publishJobs([{ title: 'Data Analyst' }, { title: 'Credit Analyst' }]);

  await runAlertTaskAt('2027-01-12T09:00:00Z');

  expect(sentPushMessages.map((message) => message.title)).toEqual(['1 new job', '2 new jobs']);
});

it('sends nothing when the only new job has closed', async () => {
  const { job } = await createAlertWithNewJob();
  await publishJob({ ...job, status: 'closed' });

  await runAlertTaskAt('2027-01-11T09:00:00Z');

  expect(sentPushMessages).toEqual([]);
});

it('combines several alerts into one message', async () => {
  const { client } = await createAlertWithNewJob();
  await client.post('/job-alerts').send({ search: { q: 'designer' } });
  clock.advance(MINUTE_MS);
  await publishJob({ title: 'Product Designer' });

  await runAlertTaskAt('2027-01-11T09:00:00Z');

  expect(sentPushMessages).toMatchObject([{ body: '2 of your job alerts have new matches.' }]);
});

it('sends nothing while the job alert switch is off', async () => {
  const { client } = await createAlertWithNewJob();
  await client
    .put('/me/notification-preferences')
    .send({ isUnlockAlertEnabled: true, isJobAlertEnabled: false });

  await runAlertTaskAt('2027-01-11T09:00:00Z');

  expect(sentPushMessages).toEqual([]);
});
