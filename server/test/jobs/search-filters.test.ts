import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS } from '../../src/clock.ts';
import { getTimeAgo } from '../support/clock.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { createUser } from '../support/users.ts';
import { getAsUser, hideCompany, searchIds, searchJobs } from './requests.ts';

describe('location', () => {
  it.each([
    ['Bogota', ['Bogotá'], []],
    ['München', ['Munich, Germany'], []],
    ['India', ['Mumbai'], ['Indianapolis, Indiana']],
    ['Netherlands', ['Amsterdam, NH, NL'], ['Holland, MI']],
    ['Portland, OR', ['Portland, Oregon'], ['Portland, ME']],
    ['London', ['London, England, United Kingdom'], ['London, Ontario, CAN']],
    ['Canada', ['Toronto, ON, CA'], ['Ontario, CA, US']],
    ['New York', ['NYC', 'Jersey City, NJ'], ['Buffalo, NY']],
    ['Manchester', ['Salford, UK'], ['Manchester, NH']],
    ['Guildford', ['Woking'], ['Oxford']],
    ['Austin', ['Dallas, TX; Austin, TX'], ['Dallas, TX']],
    ['Singapore', ['New York, London, Singapore', 'Singapore,SGP'], []],
    ['Seattle', ['WA-Seattle'], []],
    ['USA', ['Remote in USA'], ['Remote in UK']],
    ['Remote', ['Work from home', 'US-IL-REMOTE'], ['Chicago, IL']],
    ['Germany', ['Berlin'], ['London']],
    ['Quillhaven', ['Quillhaven Depot'], ['Quillhavenshire']],
  ])('%j finds %j and not %j for a user in London', async (location, expectedLocations, otherLocations) => {
    await publishJobs([...expectedLocations, ...otherLocations].map((text) => ({ location: text })));

    const jobs = await searchJobs({ location });

    expect(jobs.map((job) => job.location).sort()).toEqual(expectedLocations.toSorted());
  });

  it("prefers a city in the user's country", async () => {
    const [, americanJob] = await publishJobs([{ location: 'Cambridge, UK' }, { location: 'Cambridge, MA' }]);
    const user = await createUser({ location: { label: 'Chicago' } });

    expect(await searchIds({ location: 'Cambridge' }, user)).toEqual([americanJob.id]);
  });

  it('"Remote" finds a job whose workMode is remote', async () => {
    const [remoteJob] = await publishJobs([{ workMode: 'remote' }, { workMode: 'hybrid' }]);

    expect(await searchIds({ location: 'Remote' })).toEqual([remoteJob.id]);
  });
});

it.each<[Schemas['JobSearch'], Partial<Schemas['JobInput']>]>([
  [{ kind: 'internship' }, { kind: 'internship' }],
  [{ topic: 'law' }, { topics: ['finance', 'law'] }],
  [{ companyId: "o'neil \\ co:*" }, { companyId: "o'neil \\ co:*" }],
  [{ workMode: 'hybrid' }, { workMode: 'hybrid' }],
  [{ workMode: 'remote' }, { location: 'Work from home' }],
  [{ visaSponsorship: true }, { visaSponsorship: true }],
  [{ visaSponsorship: false }, { visaSponsorship: false }],
])('%j finds only the job with %j', async (search, overrides) => {
  const [matchingJob] = await publishJobs([overrides, {}]);

  expect(await searchIds(search)).toEqual([matchingJob.id]);
});

it.each([
  ['7', ['7-days']],
  ['30', ['7-days', '8-days']],
  ['any', ['7-days', '8-days', '31-days']],
] as const)('postedWithin=%s finds %j', async (postedWithin, expectedIds) => {
  await publishJobs(
    [7, 8, 31].map((dayCount) => ({ id: `${dayCount}-days`, postedAt: getTimeAgo(dayCount * DAY_MS) })),
  );

  expect(await searchIds({ postedWithin })).toEqual(expectedIds);
});

it('ignores empty parameters', async () => {
  await publishJob();

  const response = await getAsUser('/jobs?q=&kind=&location=&topic=&postedWithin=');

  expect(response.body.items).toHaveLength(1);
});

describe('hidden companies', () => {
  it("omits a hidden company's jobs", async () => {
    const [, otherJob] = await publishJobs([{ companyId: 'employer' }, { companyId: 'other' }]);
    const user = await createUser();
    await hideCompany(user, 'employer');

    expect(await searchIds({}, user)).toEqual([otherJob.id]);
  });

  it('keeps them for other users', async () => {
    const job = await publishJob({ companyId: 'employer' });
    await hideCompany(await createUser(), 'employer');

    expect(await searchIds()).toEqual([job.id]);
  });
});
