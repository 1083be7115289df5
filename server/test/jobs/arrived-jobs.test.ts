import { expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS } from '../../src/clock.ts';
import { countArrivedJobs } from '../../src/jobs/search/service.ts';
import { getTimeAgo } from '../support/clock.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { clock, dependencies } from '../support/server.ts';
import { createUser } from '../support/users.ts';

async function countSinceYesterday(search: Schemas['JobSearch'], limit = 100) {
  const user = await createUser();
  return countArrivedJobs(dependencies, user.id, search, {
    arrivedAfter: getTimeAgo(DAY_MS),
    arrivedUntil: clock.getNow(),
    limit,
  });
}

it('counts headline and description matches that pass the filters', async () => {
  await publishJobs([
    { title: 'Payroll Assistant' },
    { description: 'You will run the payroll.' },
    { title: 'Payroll Intern', kind: 'internship' },
    { title: 'Trader' },
  ]);

  expect(await countSinceYesterday({ q: 'pay', kind: 'job' })).toBe(2);
});

it('counts a job by its arrival, whenever it was posted', async () => {
  await publishJob({ postedAt: getTimeAgo(20 * DAY_MS) });

  expect(await countSinceYesterday({})).toBe(1);
});

it('does not count a republished job again', async () => {
  const job = await publishJob();
  clock.advance(DAY_MS);
  await publishJob({ ...job, title: 'Tax Graduate' });

  expect(await countSinceYesterday({})).toBe(0);
});

it('counts neither closed jobs nor older duplicates', async () => {
  await publishJobs([{ title: 'Trader' }, { title: 'Trader' }, { deadline: '2027-01-01' }]);

  expect(await countSinceYesterday({})).toBe(1);
});

it('stops at the limit', async () => {
  await publishJobs(5);

  expect(await countSinceYesterday({}, 3)).toBe(3);
});
