import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.ts';
import { requestAs } from '../support/client.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { createUser } from '../support/users.ts';

async function createAlert(search: object) {
  const client = requestAs(await createUser());
  const { body: alert } = await client.post('/job-alerts').send({ search }).expect(200);
  clock.advance(HOUR_MS);
  const listAlerts = async () => (await client.get('/job-alerts').expect(200)).body.items;
  return { client, alert, listAlerts };
}

it('counts the jobs that match the query and filters', async () => {
  const { listAlerts } = await createAlert({ q: 'analyst', kind: 'internship' });

  await publishJobs([
    { title: 'Summer Analyst', kind: 'internship' },
    { title: 'Risk Analyst', kind: 'job' },
    { title: 'Summer Designer', kind: 'internship' },
  ]);

  expect(await listAlerts()).toMatchObject([{ newJobCount: 1 }]);
});

it('does not count a job that is republished after the alert was created', async () => {
  const job = await publishJob({ title: 'Risk Analyst' });
  const { listAlerts } = await createAlert({ q: 'analyst' });

  await publishJob({ ...job, description: 'Updated' });

  expect(await listAlerts()).toMatchObject([{ newJobCount: 0 }]);
});

it('counts a job that is reopened after the alert was created', async () => {
  const job = await publishJob({ title: 'Risk Analyst', status: 'closed' });
  const { listAlerts } = await createAlert({ q: 'analyst' });

  await publishJob({ ...job, status: 'open' });

  expect(await listAlerts()).toMatchObject([{ newJobCount: 1 }]);
});

it("does not count a hidden company's jobs", async () => {
  const { client, listAlerts } = await createAlert({ q: 'analyst' });
  const job = await publishJob({ title: 'Risk Analyst' });

  await client.put(`/hidden-companies/${job.companyId}`);

  expect(await listAlerts()).toMatchObject([{ newJobCount: 0 }]);
});

it('resets the count when the alert is opened', async () => {
  const { client, alert, listAlerts } = await createAlert({ q: 'analyst' });
  await publishJob({ title: 'Risk Analyst' });

  await client.post(`/job-alerts/${alert.id}/seen`);

  expect(await listAlerts()).toMatchObject([{ newJobCount: 0 }]);
});

it('returns the existing alert for a search that differs in case, accents and spacing', async () => {
  const { client, alert } = await createAlert({ q: 'data analyst', location: 'Zurich' });

  const response = await client
    .post('/job-alerts')
    .send({ search: { location: 'zürich', q: ' DATA  analyst' } });

  expect(response.body.id).toBe(alert.id);
});

it('rejects an eleventh alert with 409', async () => {
  const client = requestAs(await createUser());
  for (let index = 0; index < 10; index++)
    await client
      .post('/job-alerts')
      .send({ search: { q: `role ${index}` } })
      .expect(200);

  const response = await client.post('/job-alerts').send({ search: { q: 'analyst' } });

  expect(response.body).toMatchObject({ status: 409, code: 'job_alert_limit_reached' });
});

it('deletes an alert', async () => {
  const { client, alert, listAlerts } = await createAlert({ q: 'analyst' });

  await client.delete(`/job-alerts/${alert.id}`);

  expect(await listAlerts()).toEqual([]);
});
