import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS, HOUR_MS } from '../../src/clock.ts';
import { encodeCursor } from '../../src/http/pagination.ts';
import { SCANNED_DOCUMENT_COUNT } from '../../src/jobs/search/repository.ts';
import { splitWords } from '../../src/text/split-words.ts';
import { getTimeAgo } from '../support/clock.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { createUser } from '../support/users.ts';
import { getAsUser, searchIds } from './requests.ts';

const SEED = 20270110;
const WORDS = ['audit', 'risk', 'cloud', 'retail', 'payroll', 'pricing', 'energy', 'freight'];

const arbitraryText = fc
  .array(fc.oneof(fc.fullUnicode(), fc.constantFrom(..."aeZ 9'\\&|!():*<->.+#^=@%é実習")), {
    maxLength: 30,
    size: 'max',
  })
  .map((characters) => characters.join('').replaceAll('\0', ''));

it('splits any text into words without spaces, quotes or backslashes', () => {
  const property = fc.property(arbitraryText, (text) => {
    for (const word of splitWords(text)) expect(word).toMatch(/^[^\s'"\\]+$/);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

it('splits its own output into the same words', () => {
  const property = fc.property(arbitraryText, (text) => {
    expect(splitWords(splitWords(text).join(' '))).toEqual(splitWords(text));
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

it('finds any job by its exact title', async () => {
  const user = await createUser();
  const titles = arbitraryText.filter((text) => splitWords(text).length > 0);

  const property = fc.asyncProperty(titles, async (title) => {
    const job = await publishJob({ title });
    expect(await searchIds({ q: title }, user)).toContain(job.id);
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

it('answers any query and filter text without an error', async () => {
  await publishJob();
  const user = await createUser();
  const parameters = fc.record(
    { q: arbitraryText, location: arbitraryText, topic: arbitraryText, companyId: arbitraryText },
    { requiredKeys: ['q'] },
  );

  const property = fc.asyncProperty(parameters, async (query) => {
    expect((await getAsUser('/jobs', query, user)).status).toBe(200);
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

it('accepts or rejects any cursor without a server error', async () => {
  await publishJob();
  const user = await createUser();
  const timestamps = fc.oneof(
    fc.date().map((date) => date.toISOString()),
    fc.constantFrom('2027-02-30T00:00:00Z', getTimeAgo(0)),
  );
  const cursors = fc.oneof(
    fc.jsonValue(),
    fc.record({
      scope: fc.constantFrom('headline', 'fullText'),
      isLastWordPrefix: fc.boolean(),
      after: fc.tuple(timestamps, fc.oneof(fc.string16bits(), fc.constant('\0'))),
    }),
  );

  const property = fc.asyncProperty(cursors, async (cursor) => {
    const response = await getAsUser('/jobs', { q: 'an', cursor: encodeCursor(cursor) }, user);
    expect([200, 400]).toContain(response.status);
  });
  await fc.assert(property, { seed: SEED, numRuns: 80 });
});

/** Applies the search rules to every job, without an index. */
function listExpectedIds(jobs: Schemas['JobInput'][], { q = '', kind, postedWithin }: Schemas['JobSearch']) {
  const hasWords = (text: string) => q.split(' ').every((word) => text.split(' ').includes(word));
  const candidates = jobs
    .filter((job) => !kind || job.kind === kind)
    .filter((job) => !postedWithin || job.postedAt >= getTimeAgo(Number(postedWithin) * DAY_MS))
    .filter((job) => hasWords(`${job.title} ${job.description}`))
    .sort((left, right) => right.postedAt.localeCompare(left.postedAt) || right.id.localeCompare(left.id));
  return [
    ...candidates.filter((job) => hasWords(job.title)),
    ...candidates.filter((job) => !hasWords(job.title)),
  ].map((job) => job.id);
}

it('returns the results of a full scan when the catalogue spans every time window', async () => {
  const phrases = (minLength: number, maxLength: number) =>
    fc.shuffledSubarray(WORDS, { minLength, maxLength }).map((words) => words.join(' '));
  const kinds = fc.constantFrom<Schemas['JobKind']>('job', 'internship');
  // Whole hours give ties and times on period boundaries. Negative ages are in the future.
  const ageHours = fc.oneof(...[10, 80, 600, 6000].map((max) => fc.integer({ min: -2, max })));
  const overrides = fc.record({
    title: phrases(1, 3),
    description: phrases(1, 2),
    companyId: fc.uuid().noBias(),
    kind: kinds,
    postedAt: ageHours.map((hourCount) => getTimeAgo(hourCount * HOUR_MS)),
  });
  const jobs = await publishJobs(
    fc.sample(overrides, { seed: SEED, numRuns: 4 * SCANNED_DOCUMENT_COUNT, unbiased: true }),
  );
  const user = await createUser();
  const searches = fc.record(
    { q: phrases(2, 4), kind: kinds, postedWithin: fc.constantFrom<'7' | '30'>('7', '30') },
    { requiredKeys: ['q'] },
  );

  const property = fc.asyncProperty(searches, async (search) => {
    expect(await searchIds(search, user)).toEqual(listExpectedIds(jobs, search));
  });
  await fc.assert(property, { seed: SEED, numRuns: 25 });
});
