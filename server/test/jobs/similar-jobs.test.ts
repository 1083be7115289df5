import { expect, it } from 'vitest';
import { getTimeAgo } from '../support/clock.ts';
import { publishJobs } from '../support/jobs.ts';
import { createUser, type TestUser } from '../support/users.ts';
import { getAsUser, hideCompany } from './requests.ts';

async function listSimilarIds(jobId: string, user?: TestUser) {
  const response = await getAsUser(`/jobs/${jobId}/similar`, {}, user);
  return response.body.items.map((job: { id: string }) => job.id);
}

it('returns at most five jobs', async () => {
  const [job] = await publishJobs(8);

  expect(await listSimilarIds(job.id)).toHaveLength(5);
});

it('ranks a job with more title words in common first', async () => {
  const [job, creditJob, marketJob, traderJob] = await publishJobs(
    ['Graduate Credit Risk Analyst', 'Credit Risk Associate', 'Market Risk Associate', 'Graduate Trader'].map(
      (title) => ({ title }),
    ),
  );

  expect(await listSimilarIds(job.id)).toEqual([creditJob.id, marketJob.id, traderJob.id]);
});

it('lists nearby jobs, then the rest of the country, then other countries', async () => {
  await publishJobs(['London', 'Watford', 'Leeds', 'Paris'].map((city) => ({ id: city, location: city })));

  expect(await listSimilarIds('London')).toEqual(['Watford', 'Leeds', 'Paris']);
});

it('compares titles when the job has no topics', async () => {
  const [job, surveyorJob] = await publishJobs(
    ['Graduate Surveyor', 'Quantity Surveyor', 'Graduate Nurse'].map((title) => ({ title, topics: [] })),
  );

  expect(await listSimilarIds(job.id)).toEqual([surveyorJob.id]);
});

it.each([
  ['a job in another topic', { topics: ['law'] }],
  ['a closed job', { deadline: '2027-01-01' }],
  ['a newer duplicate', { title: 'Tax Graduate', postedAt: getTimeAgo(0) }],
])('omits %s', async (_name, overrides) => {
  const [job] = await publishJobs([{ title: 'Tax Graduate' }, overrides]);

  expect(await listSimilarIds(job.id)).toEqual([]);
});

it("omits a hidden company's jobs", async () => {
  const [job] = await publishJobs([{}, { companyId: 'employer' }]);
  const user = await createUser();
  await hideCompany(user, 'employer');

  expect(await listSimilarIds(job.id, user)).toEqual([]);
});

it('returns 404 for an unknown job', async () => {
  expect((await getAsUser('/jobs/unknown/similar')).status).toBe(404);
});
