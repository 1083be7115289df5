import { randomInt, randomUUID } from 'node:crypto';
import type { components } from '../../src/services/api/schema.generated';
import { createRequestSender, getApiUrl } from './apiClient';
import { BACK_OFFICE_API_KEY } from './apiServer';

type Schemas = components['schemas'];
export type JobInput = Schemas['JobInput'];

interface InputsByCollection {
  jobs: JobInput;
  companies: Schemas['CompanyInput'];
  interviews: Schemas['InterviewInput'];
  'blog-posts': Schemas['BlogPostInput'];
  'news-articles': Schemas['NewsArticleInput'];
  topics: Schemas['Topic'];
  accounts: Schemas['AccountInput'];
}

const DAY_MS = 86_400_000;
const SYLLABLES = [...'bdfgklmnprtvz'].flatMap((consonant) => [...'aeiou'].map((vowel) => consonant + vowel));

export const sendBackOfficeRequest = createRequestSender(BACK_OFFICE_API_KEY);

/** Returns a capitalised word that no other test or fixture contains, for use as a search term. */
export function generateUniqueWord() {
  const word = Array.from({ length: 5 }, () => SYLLABLES[randomInt(SYLLABLES.length)]).join('');
  return word[0].toUpperCase() + word.slice(1);
}

/** Returns the UTC date `dayCount` days from now, as YYYY-MM-DD. */
export function getDateFromNow(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export async function publishItems<Collection extends keyof InputsByCollection>(
  collection: Collection,
  items: InputsByCollection[Collection][],
) {
  await sendBackOfficeRequest('PUT', `/back-office/${collection}`, { items });
  return items;
}

/** A user who follows only this topic gets only its jobs as job cards. */
export async function publishTopic(name = generateUniqueWord()) {
  const [topic] = await publishItems('topics', [{ id: randomUUID(), name }]);
  return topic;
}

/**
 * Publishes open London jobs, newest first, at one new company whose name is a unique search term. They have
 * no topics by default, which keeps them out of other tests' decks.
 */
export function publishJobs(overridesList: Partial<JobInput>[]) {
  const company = { company: generateUniqueWord(), companyId: randomUUID() };
  const jobs = overridesList.map(({ id = randomUUID(), ...overrides }, index): JobInput => ({
    id,
    ...company,
    title: `Graduate Analyst ${index + 1}`,
    kind: 'job',
    location: 'London, United Kingdom',
    topics: [],
    description: 'Join a two-year programme with three rotations and a mentor.',
    applyUrl: `${getApiUrl()}/dev/employer/${encodeURIComponent(id)}`,
    postedAt: new Date(Date.now() - index * 1000).toISOString(),
    ...overrides,
  }));
  return publishItems('jobs', jobs);
}

export async function publishJob(overrides: Partial<JobInput> = {}) {
  const [job] = await publishJobs([{ title: 'Graduate Analyst', ...overrides }]);
  return job;
}

/** Republishes `job` with a deadline that has passed in every time zone. */
export async function expireJob(job: JobInput) {
  await publishItems('jobs', [{ ...job, deadline: getDateFromNow(-2) }]);
}

export function unlockProfile(userId: string, companyId: string) {
  return sendBackOfficeRequest<Schemas['Unlock']>('POST', '/back-office/unlocks', { userId, companyId });
}
