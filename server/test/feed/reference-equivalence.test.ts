import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { getTimeAgo } from '../support/clock.ts';
import { getDeck, listFeedItems } from '../support/deck.ts';
import { buildBlogPost, buildInterview, buildNewsArticle, publishInsights } from '../support/insights.ts';
import { publishJobs } from '../support/jobs.ts';
import { clock, database } from '../support/server.ts';
import { createUser } from '../support/users.ts';
import { buildReferenceDeck, buildReferenceFeed } from './reference-model.ts';

const RUN_OPTIONS = { seed: 20270110, numRuns: 25, endOnFailure: true };
const TOPICS = ['finance', 'consulting', 'law', 'design', 'sales'];

// Ages lie on and beside the day boundaries, and repeat, so that scores and timestamps tie.
const ageMsArbitrary = fc
  .tuple(fc.constantFrom(-1, 0, 1, 2, 3, 5, 6, 7, 8, 30, 60), fc.constantFrom(-1, 0, 1, DAY_MS / 2))
  .map(([ageDays, offsetMs]) => ageDays * DAY_MS + offsetMs);

const itemArbitraries = {
  // U+FF21 and U+1F393 sort differently in UTF-8 and UTF-16; "a" and "B" differently in most collations.
  idPrefix: fc.constantFrom('a', 'B', '\uFF21', '\u{1F393}'),
  topics: fc.shuffledSubarray(TOPICS),
  ageMs: ageMsArbitrary,
  history: fc.oneof(
    { weight: 2, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constantFrom('seen', 'dismissed', 'dismissalExpired', 'saved', 'removed') },
  ),
};

const jobArbitrary = fc.record({
  ...itemArbitraries,
  title: fc.constantFrom('Analyst', 'Associate'),
  companyId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'hidden'),
  kind: fc.constantFrom('job' as const, 'internship' as const),
  location: fc.constantFrom(
    'London, UK',
    'Watford, UK',
    'London, UK; Watford, UK',
    'Leeds, UK',
    'Remote, UK',
    'Remote',
    'Paris, France',
    'Zzyzx Campus',
    '',
  ),
  deadline: fc.constantFrom(null, null, null, '2027-01-08', '2027-02-01'),
});

const scenarioArbitrary = fc.record({
  jobs: fc.array(jobArbitrary, { minLength: 1, maxLength: 250, size: 'max' }),
  insightLists: fc.array(fc.array(fc.record(itemArbitraries), { minLength: 1, maxLength: 45, size: 'max' }), {
    minLength: 3,
    maxLength: 3,
  }),
  profile: fc.record({
    topics: fc.shuffledSubarray(TOPICS, { minLength: 1 }),
    seekingStatus: fc.constantFrom('active' as const, 'open' as const, 'not_looking' as const),
    graduationYear: fc.constantFrom(2027, 2028),
    location: fc.record({ label: fc.constantFrom('London', 'Leeds', 'United Kingdom', 'Remote', 'Zzyzx') }),
  }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** "removed" means an application for a job, and the withdrawal of an insight. */
async function insertHistory(userId: string, items: { itemType: string; id: string; history: string }[]) {
  await database.query(
    `WITH items AS (
       SELECT $1::uuid AS user_id, "itemType" AS item_type, id, history, $3::timestamptz AS now
       FROM json_to_recordset($2) AS item ("itemType" text, id text, history text)
     ), seen AS (
       INSERT INTO seen_items
       SELECT user_id, item_type, id,
         now - CASE history WHEN 'dismissed' THEN interval '29 days' WHEN 'dismissalExpired' THEN '30 days' END,
         (SELECT duplicate_key FROM jobs WHERE item_type = 'job' AND jobs.id = items.id)
       FROM items WHERE history IN ('seen', 'dismissed', 'dismissalExpired')
     ), saved_jobs AS (
       INSERT INTO favourites SELECT user_id, id, now FROM items WHERE history = 'saved' AND item_type = 'job'
     ), saved AS (
       INSERT INTO saved_insights
       SELECT user_id, item_type, id, now FROM items WHERE history = 'saved' AND item_type <> 'job'
     ), applied AS (
       INSERT INTO applications
       SELECT user_id, id, 'applied', '', '[]', now FROM items WHERE history = 'removed' AND item_type = 'job'
     ), withdrawn AS (
       UPDATE insights SET is_withdrawn = true
       WHERE (item_type, id) IN (SELECT item_type, id FROM items WHERE history = 'removed')
     )
     INSERT INTO hidden_companies SELECT $1, id, $3 FROM companies WHERE id = 'hidden'`,
    [userId, JSON.stringify(items), clock.getNow()],
  );
}

/** Publishes every item twice, first with other values, so that the ranking index also goes through updates. */
async function loadScenario({ jobs, insightLists, profile }: Scenario) {
  await database.query('TRUNCATE jobs, insights, ranking_entries CASCADE');
  const addIds = <Item extends { idPrefix: string }>(items: Item[], itemType: string) =>
    items.map((item, index) => ({ ...item, itemType, id: `${item.idPrefix}${index}` }));

  const jobItems = addIds(jobs, 'job');
  await publishJobs(jobItems.map(({ id }) => ({ id })));
  await publishJobs(jobItems.map((job) => ({ ...job, postedAt: getTimeAgo(job.ageMs) })));

  const collections = [
    { name: 'interviews', items: addIds(insightLists[0], 'interview'), buildItem: buildInterview },
    { name: 'blog-posts', items: addIds(insightLists[1], 'blog'), buildItem: buildBlogPost },
    { name: 'news-articles', items: addIds(insightLists[2], 'news'), buildItem: buildNewsArticle },
  ] as const;
  for (const { name, items, buildItem } of collections) {
    await publishInsights(
      name,
      items.map(({ id }) => buildItem({ id })),
    );
    await publishInsights(
      name,
      items.map(({ id, topics, ageMs }) => buildItem({ id, topics, publishedAt: getTimeAgo(ageMs) })),
    );
  }

  const user = await createUser(profile);
  await insertHistory(user.id, [...jobItems, ...collections.flatMap((collection) => collection.items)]);
  return user;
}

it('returns, over all pages, the feed that scoring every row gives', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, fc.boolean(), async (scenario, nearMe) => {
      const user = await loadScenario(scenario);
      const expectedItems = (await buildReferenceFeed(user.profile)).filter(
        (item) => !nearMe || !item.isJob || item.locationGroupIndex === 0,
      );

      const items = await listFeedItems(user, { nearMe });

      expect(items.map((item) => [`${item.itemType}:${item.itemId}`, item.score])).toEqual(
        expectedItems.map((item) => [item.key, item.score]),
      );
    }),
    RUN_OPTIONS,
  );
});

it('builds the deck that scoring every row gives', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const user = await loadScenario(scenario);

      const { cards } = await getDeck(user);

      expect(cards.map((card) => `${card.itemType}:${card.itemId}`)).toEqual(
        await buildReferenceDeck(user.profile),
      );
    }),
    RUN_OPTIONS,
  );
});
