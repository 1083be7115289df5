import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { getTimeAgo } from '../support/clock.ts';
import { buildJob, publishJob, publishJobs } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { putJobs, searchIds } from './requests.ts';

/** Returns duplicates of one job, newest first. */
function buildDuplicates(jobCount: number) {
  return Array.from({ length: jobCount }, (_, index) =>
    buildJob({ title: 'Tax Graduate', postedAt: getTimeAgo(index * DAY_MS) }),
  );
}

it('lists twelve jobs with one company, title and location once, as the newest', async () => {
  const [newestJob] = await publishJobs(buildDuplicates(12));

  expect(await searchIds()).toEqual([newestJob.id]);
});

it('ignores how the title and location are written', async () => {
  await publishJobs([
    { title: 'Software Intern, Linux', location: 'Palo Alto, CA' },
    { title: ' software intern - LINUX', location: 'PALO ALTO, California' },
  ]);

  expect(await searchIds()).toHaveLength(1);
});

it.each([
  [{ companyId: 'first' }, { companyId: 'second' }],
  [{ title: 'C++ Developer' }, { title: 'C# Developer' }],
  [{ location: 'Manchester, UK' }, { location: 'Salford, UK' }],
  [{ location: 'Quillhaven, Texas' }, { location: 'Brindlemoor, Texas' }],
])('lists both %j and %j', async (firstOverrides, secondOverrides) => {
  await publishJobs(
    [firstOverrides, secondOverrides].map((overrides) => ({ title: 'Tax Graduate', ...overrides })),
  );

  expect(await searchIds()).toHaveLength(2);
});

it("lists the older job once the newer job's deadline has passed", async () => {
  const [newerJob, olderJob] = buildDuplicates(2);
  await publishJobs([{ ...newerJob, deadline: '2027-01-15' }, olderJob]);
  clock.setNow('2027-01-16T00:00:00Z');

  expect(await searchIds()).toEqual([olderJob.id]);
});

it('lists the older job once the newer job is republished as closed', async () => {
  const [newerJob, olderJob] = await publishJobs(buildDuplicates(2));
  await publishJob({ ...newerJob, status: 'closed' });

  expect(await searchIds()).toEqual([olderJob.id]);
});

it('lists both jobs once the newer job has another title', async () => {
  const [newerJob, olderJob] = await publishJobs(buildDuplicates(2));
  await publishJob({ ...newerJob, title: 'Audit Graduate' });

  expect(await searchIds()).toEqual([newerJob.id, olderJob.id]);
});

it('lists one job when its duplicates arrive in concurrent batches', async () => {
  const jobs = buildDuplicates(8);

  await Promise.all(jobs.map((job) => putJobs([job]).expect(200)));

  expect(await searchIds()).toEqual([jobs[0].id]);
});
