import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import { cities, roleGroups } from '../../dev/fixtures/data-files.ts';
import { type Fixtures, loadFixtures } from '../../dev/fixtures/load-fixtures.ts';
import { seedDatabase } from '../../dev/seed.ts';
import { requestAs } from '../support/client.ts';
import { getServerUrl } from '../support/loopback.ts';
import { app, dependencies } from '../support/server.ts';
import { createUser } from '../support/users.ts';

const NOW = new Date('2027-03-31T12:00:00Z');
const TODAY = '2027-03-31';
const THIRTY_DAYS_AGO = '2027-03-01T12:00:00.000Z';
const PUBLIC_URL = 'http://127.0.0.1:3000';
const MEDIA_DIRECTORY = new URL('../../dev/media/', import.meta.url);
const MAJOR_CITIES = [
  'London',
  'New York',
  'San Francisco',
  'Toronto',
  'Berlin',
  'Paris',
  'Amsterdam',
  'Singapore',
  'Sydney',
  'Bengaluru',
];

type Job = Fixtures['jobs'][number];

const fixtures = loadFixtures({ now: NOW, publicUrl: PUBLIC_URL });
const { companies, jobs, interviews, blogPosts, newsArticles } = fixtures;
const topicIds = [...new Set(jobs.flatMap((job) => job.topics))];
const newestJobs = jobs.toSorted((first, second) => second.postedAt.localeCompare(first.postedAt));

function countDistinct(values: string[]) {
  return new Set(values).size;
}

function isOpen(job: Job) {
  return !job.deadline || job.deadline > TODAY;
}

function listCombinations(values: string[], size: number): string[][] {
  if (size === 0) return [[]];
  return values.flatMap((value, index) =>
    listCombinations(values.slice(index + 1), size - 1).map((rest) => [value, ...rest]),
  );
}

function listIds(content: Fixtures) {
  return Object.values(content).flatMap((items) => items.map((item: { id: string }) => item.id));
}

/** A deck takes at most two jobs from a company, so a count of 8 implies at least four companies. */
function countDeckCandidates(cityJobs: Job[], topics: string[]) {
  const jobCounts = new Map<string, number>();
  for (const job of cityJobs.filter((job) => job.topics.some((topic) => topics.includes(topic)))) {
    jobCounts.set(job.companyId, (jobCounts.get(job.companyId) ?? 0) + 1);
  }
  return [...jobCounts.values()].reduce((total, jobCount) => total + Math.min(jobCount, 2), 0);
}

function getMediaPath(url: string) {
  return new URL(url.replace(`${PUBLIC_URL}/dev/media/`, ''), MEDIA_DIRECTORY);
}

describe('loadFixtures', () => {
  const nextDayFixtures = loadFixtures({ now: new Date('2027-04-01T12:00:00Z'), publicUrl: PUBLIC_URL });

  it.each([
    [41, 'companies'],
    [1500, 'jobs'],
    [24, 'interviews'],
    [24, 'blogPosts'],
    [40, 'newsArticles'],
  ] as const)('returns %i %s', (expectedCount, collectionName) => {
    expect(fixtures[collectionName]).toHaveLength(expectedCount);
  });

  it('gives every item a unique ID', () => {
    const ids = listIds(fixtures);

    expect(countDistinct(ids)).toBe(ids.length);
  });

  it('returns the same IDs on another day', () => {
    expect(listIds(nextDayFixtures)).toEqual(listIds(fixtures));
  });

  it.each<[string, (content: Fixtures) => string]>([
    ['postedAt', (content) => content.jobs[0].postedAt],
    ['deadline', (content) => content.jobs.flatMap((job) => job.deadline ?? [])[0]],
    ['publishedAt', (content) => content.blogPosts[0].publishedAt],
  ])('sets %s relative to now', (_fieldName, getDate) => {
    expect(Date.parse(getDate(nextDayFixtures)) - Date.parse(getDate(fixtures))).toBe(24 * 60 * 60 * 1000);
  });
});

describe('jobs', () => {
  it('has six roles for each of 20 topics', () => {
    expect(roleGroups.map((roles) => roles.length)).toEqual(Array(20).fill(6));
  });

  it('has jobs in 30 cities', () => {
    expect(cities.filter((city) => jobs.some((job) => job.location === city.location))).toHaveLength(30);
  });

  it('never repeats a company, title and location', () => {
    expect(countDistinct(jobs.map((job) => `${job.companyId}|${job.title}|${job.location}`))).toBe(
      jobs.length,
    );
  });

  it.each(MAJOR_CITIES)(
    'has 8 open, recent jobs from at least four companies for any three topics in %s',
    (cityName) => {
      const cityJobs = jobs.filter(
        (job) => job.location.startsWith(cityName) && isOpen(job) && job.postedAt > THIRTY_DAYS_AGO,
      );

      const failingCombinations = listCombinations(topicIds, 3).filter(
        (topics) => countDeckCandidates(cityJobs, topics) < 8,
      );

      expect(failingCombinations).toEqual([]);
    },
  );

  it.each(['company', 'title'] as const)('varies the %s across the 20 newest jobs', (fieldName) => {
    expect(countDistinct(newestJobs.slice(0, 20).map((job) => job[fieldName]))).toBeGreaterThanOrEqual(16);
  });

  it('has at least 8 companies among the 10 newest jobs of every city', () => {
    const companyCounts = cities.map((city) => {
      const cityJobs = newestJobs.filter((job) => job.location.startsWith(city.location));
      return countDistinct(cityJobs.slice(0, 10).map((job) => job.companyId));
    });

    expect(Math.min(...companyCounts)).toBeGreaterThanOrEqual(8);
  });

  it.each<[string, (job: Job) => boolean]>([
    ['internships', (job) => job.kind === 'internship'],
    ['MBA roles', (job) => job.title.includes('MBA')],
    ['remote jobs', (job) => job.workMode === 'remote'],
    ['jobs in several cities', (job) => job.location.includes(';')],
    ['jobs without pay', (job) => !job.salary],
    ['jobs without a deadline', (job) => !job.deadline],
    ['jobs without a visa statement', (job) => job.visaSponsorship === undefined],
    ['jobs that close within a week', (job) => !!job.deadline && isOpen(job) && job.deadline <= '2027-04-07'],
    ['closed jobs', (job) => !isOpen(job)],
    ['plain-text descriptions', (job) => !job.description.includes('## ')],
  ])('has a minority of %s', (_description, isMatch) => {
    const matchCount = jobs.filter(isMatch).length;

    expect(matchCount).toBeGreaterThanOrEqual(20);
    expect(matchCount).toBeLessThan(jobs.length / 2);
  });
});

describe('insights', () => {
  const collections = Object.entries({ interviews, blogPosts, newsArticles });

  it.each(collections)('covers every topic in %s', (_collectionName, items) => {
    expect(new Set(items.flatMap((item) => item.topics))).toEqual(new Set(topicIds));
  });

  it('has six CV tips', () => {
    expect(blogPosts.filter((post) => post.category === 'cv-tips')).toHaveLength(6);
  });
});

describe('media', () => {
  it('has a file for every media URL', () => {
    const urls = [
      ...companies.flatMap((company) => company.logoUrl ?? []),
      ...interviews.flatMap((interview) => interview.thumbnailUrl ?? []),
      ...interviews.map((interview) => interview.videoUrl),
    ];

    expect(urls.filter((url) => !existsSync(getMediaPath(url)))).toEqual([]);
  });

  it('states the duration of every interview clip', async () => {
    const durations = await Promise.all(
      interviews.map(({ videoUrl }) =>
        new Input({
          source: new BufferSource(readFileSync(getMediaPath(videoUrl))),
          formats: [MP4],
        }).computeDuration(),
      ),
    );

    expect(durations.map(Math.round)).toEqual(interviews.map((interview) => interview.durationSec));
  });

  it('totals less than 5 MB', () => {
    const sizes = readdirSync(MEDIA_DIRECTORY, { recursive: true, encoding: 'utf8' }).map(
      (path) => statSync(new URL(path, MEDIA_DIRECTORY)).size,
    );

    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(5_000_000);
  });
});

describe('published fixtures', () => {
  it('give a job seeker 8 local job cards in every major city', async () => {
    await seedDatabase(dependencies, getServerUrl(app));

    for (const label of MAJOR_CITIES) {
      const user = await createUser({ topics: ['law', 'sales', 'education'], location: { label } });
      const response = await requestAs(user).get('/deck');

      const expectedCard = { itemType: 'job', item: { location: expect.stringContaining(label) } };
      expect(response.body.cards.slice(0, 8)).toMatchObject(Array(8).fill(expectedCard));
    }
  });

  it('match "negotiation" with every type of insight', async () => {
    await seedDatabase(dependencies, getServerUrl(app));
    const user = await createUser();

    const response = await requestAs(user).get('/insights?q=negotiation');

    const itemTypes = response.body.items.map((item: { itemType: string }) => item.itemType);
    expect(new Set(itemTypes)).toEqual(new Set(['interview', 'blog', 'news']));
  });
});
