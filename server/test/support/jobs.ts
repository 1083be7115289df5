import type { Schemas } from '../../src/api/types.ts';
import { HOUR_MS } from '../../src/clock.ts';
import { publishJobs as publishBatch } from '../../src/jobs/publishing-service.ts';
import { getTimeAgo } from './clock.ts';
import { dependencies } from './server.ts';

type JobOverrides = Partial<Schemas['JobInput']>;

let jobCount = 0;

/** Each default title is different, so jobs are duplicates only when a test gives them the same title. */
export function buildJob(overrides: JobOverrides = {}): Schemas['JobInput'] {
  jobCount += 1;
  return {
    id: `job-${String(jobCount).padStart(6, '0')}`,
    title: `Graduate Analyst ${jobCount}`,
    company: 'Northbank',
    companyId: 'northbank',
    kind: 'job',
    location: 'London, United Kingdom',
    topics: ['finance'],
    description: 'Join our team.',
    applyUrl: 'https://example.com/apply',
    postedAt: getTimeAgo(HOUR_MS),
    ...overrides,
  };
}

/** Takes one overrides object per job, or a count of default jobs. */
export async function publishJobs(overridesOrCount: JobOverrides[] | number) {
  const jobs =
    typeof overridesOrCount === 'number'
      ? Array.from({ length: overridesOrCount }, () => buildJob())
      : overridesOrCount.map((overrides) => buildJob(overrides));
  await publishBatch(dependencies, jobs);
  return jobs;
}

export async function publishJob(overrides: JobOverrides = {}) {
  const [job] = await publishJobs([overrides]);
  return job;
}
