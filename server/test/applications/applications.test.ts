import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { START_TIME } from '../support/clock.ts';
import { publishJob } from '../support/jobs.ts';
import { clock } from '../support/server.ts';

async function createApplication(note?: string) {
  const client = requestAs(await createAccount());
  const job = await publishJob();
  const path = `/applications/${job.id}`;
  await client.put(path).send({ stage: 'applied', note }).expect(200);
  return { client, job, path };
}

it('records the date of each stage change', async () => {
  const { client, path } = await createApplication();
  clock.setNow('2027-01-20T09:00:00.000Z');

  const response = await client.put(path).send({ stage: 'interviewing' });

  expect(response.body.stageChanges).toEqual([
    { stage: 'applied', changedAt: START_TIME },
    { stage: 'interviewing', changedAt: '2027-01-20T09:00:00.000Z' },
  ]);
});

it('dates an offline change by its changedAt', async () => {
  const { client, path } = await createApplication();
  clock.setNow('2027-01-20T09:00:00.000Z');

  const response = await client.put(path).send({ stage: 'offer', changedAt: '2027-01-15T10:00:00.000Z' });

  expect(response.body.stageChanges[1].changedAt).toBe('2027-01-15T10:00:00.000Z');
});

it('records no change when the stage is repeated', async () => {
  const { client, path } = await createApplication();

  const response = await client.put(path).send({ stage: 'applied' });

  expect(response.body.stageChanges).toHaveLength(1);
});

it('keeps the first stage change and the latest 19', async () => {
  const { client, path } = await createApplication();
  const laterChanges = [];

  for (let index = 0; index < 25; index += 1) {
    clock.advance(HOUR_MS);
    const stage = index % 2 === 0 ? 'interviewing' : 'offer';
    await client.put(path).send({ stage }).expect(200);
    laterChanges.push({ stage, changedAt: clock.getNow().toISOString() });
  }

  expect((await client.get('/applications')).body.items[0].stageChanges).toEqual([
    { stage: 'applied', changedAt: START_TIME },
    ...laterChanges.slice(-19),
  ]);
});

it('keeps the note when a request omits it', async () => {
  const { client, path } = await createApplication('Met Sam at the fair');

  const response = await client.put(path).send({ stage: 'offer' });

  expect(response.body.note).toBe('Met Sam at the fair');
});

it('clears the note when a request sends an empty one', async () => {
  const { client, path } = await createApplication('Met Sam at the fair');

  const response = await client.put(path).send({ stage: 'applied', note: '' });

  expect(response.body.note).toBe('');
});

it('rejects a note of 2,001 characters, naming the field', async () => {
  const { client, path } = await createApplication();

  const response = await client.put(path).send({ stage: 'applied', note: 'a'.repeat(2001) });

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('note') });
});

it("outlives the job's closing", async () => {
  const { client, job } = await createApplication();

  await publishJob({ ...job, status: 'closed' });

  expect((await client.get('/applications')).body.items).toMatchObject([
    { jobId: job.id, job: { status: 'closed' } },
  ]);
});

it('outlives the removal of a favourite for the same job', async () => {
  const { client, job } = await createApplication();
  await client.put(`/favourites/${job.id}`);

  await client.delete(`/favourites/${job.id}`);

  expect((await client.get('/applications')).body.items).toHaveLength(1);
});

it('deletes an application', async () => {
  const { client, path } = await createApplication();

  await client.delete(path);

  expect((await client.get('/applications')).body.items).toEqual([]);
});
