import { expect, it } from 'vitest';
import { publishJob } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { fetchJob, searchIds } from './requests.ts';

it.each([
  ['2027-03-01T23:59:00+13:00', 'open'],
  ['2027-03-02T00:00:00+13:00', 'closed'],
])('at %s, a job in Auckland with a deadline of 1 March is %s', async (time, status) => {
  const job = await publishJob({ location: 'Auckland', deadline: '2027-03-01' });
  clock.setNow(time);

  expect(await fetchJob(job.id)).toMatchObject({ status, deadline: '2027-03-01' });
});

it.each([
  ["the first location's time zone", 'Tokyo; New York', '2027-03-01', '2027-03-01T15:00:00.000Z'],
  ['UTC-12 for an unknown location', '', '2027-03-01', '2027-03-02T12:00:00.000Z'],
  ['daylight saving time on the day that it starts', 'London', '2027-03-28', '2027-03-28T23:00:00.000Z'],
])('closes at midnight in %s', async (_name, location, deadline, closesAt) => {
  const job = await publishJob({ location, deadline });

  expect(await fetchJob(job.id)).toMatchObject({ closesAt });
});

it('keeps a job without a deadline open', async () => {
  const job = await publishJob();
  clock.setNow('2040-01-01T00:00:00Z');

  expect(await fetchJob(job.id)).toMatchObject({ status: 'open', deadline: null, closesAt: null });
});

it('closes a job that is published as closed before its deadline', async () => {
  const job = await publishJob({ status: 'closed', deadline: '2027-03-01' });

  expect((await fetchJob(job.id)).status).toBe('closed');
});

it('omits a job from search after its deadline', async () => {
  await publishJob({ deadline: '2027-01-09' });

  expect(await searchIds()).toEqual([]);
});

it.each([{ deadline: '2027-01-09' }, { status: 'closed' as const }])(
  'reopens a job with %j when it is republished with a later deadline',
  async (overrides) => {
    const { id } = await publishJob(overrides);
    await publishJob({ id, deadline: '2027-03-01' });

    expect(await searchIds()).toEqual([id]);
  },
);
