import { expect, it } from 'vitest';
import { getTimeAgo } from '../support/clock.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { fetchPage, getAsUser, searchIds, searchJobs } from './requests.ts';

it('has no next page after exactly 20 results', async () => {
  await publishJobs(20);

  expect(await fetchPage()).toMatchObject({ items: { length: 20 }, nextCursor: null });
});

it('applies a filter on every page', async () => {
  await publishJobs(Array.from({ length: 90 }, (_, index) => ({ kind: index % 2 ? 'job' : 'internship' })));

  const jobs = await searchJobs({ kind: 'internship' });

  expect(jobs.map((job) => job.kind)).toEqual(Array(45).fill('internship'));
});

it('neither repeats nor skips a result when jobs are published between two pages', async () => {
  const jobs = await publishJobs(30);
  const firstPage = await fetchPage({ q: 'analyst' });
  await publishJob({ postedAt: getTimeAgo(0) });

  const laterIds = await searchIds({ q: 'analyst', cursor: firstPage.nextCursor });

  expect([...firstPage.items.map((job) => job.id), ...laterIds]).toEqual(jobs.map((job) => job.id).reverse());
});

it('keeps reading a short word as a prefix when a whole-word match is published between two pages', async () => {
  await publishJobs(30);
  const { nextCursor } = await fetchPage({ q: 'ana' });
  await publishJob({ title: 'ANA Cabin Crew', postedAt: getTimeAgo(0) });

  expect(await searchIds({ q: 'ana', cursor: nextCursor })).toHaveLength(10);
});

it('rejects a malformed cursor', async () => {
  const response = await getAsUser('/jobs', { cursor: 'not-a-cursor' });

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_cursor' });
});
