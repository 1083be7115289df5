import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.ts';
import { requestAs } from '../support/client.ts';
import { getTimeAgo } from '../support/clock.ts';
import {
  countDeckCards,
  FULL_DECK_COUNTS,
  getDeck,
  listDeckItemIds,
  publishContent,
  setCardStates,
} from '../support/deck.ts';
import { publishJobs } from '../support/jobs.ts';
import { clock, database } from '../support/server.ts';
import { createUser } from '../support/users.ts';

const AMPLE_COUNTS = { job: 25, interview: 10, blog: 10, news: 10 };

describe('composition', () => {
  it('has 8 jobs, then 4 interviews, 4 blog posts and 4 articles', async () => {
    await publishContent(AMPLE_COUNTS);
    const expectedTypes = Object.entries(FULL_DECK_COUNTS).flatMap(([itemType, count]) =>
      Array(count).fill(itemType),
    );

    const { cards } = await getDeck(await createUser());

    expect(cards).toMatchObject(
      expectedTypes.map((itemType, position) => ({ itemType, position, state: 'pending' })),
    );
  });

  it('has 4 jobs for a user who is not looking', async () => {
    await publishContent(AMPLE_COUNTS);
    const user = await createUser({ seekingStatus: 'not_looking' });

    expect(await countDeckCards(user)).toEqual({ job: 4, interview: 6, blog: 5, news: 5 });
  });

  it('fills a shortage of jobs with insights', async () => {
    await publishContent({ ...AMPLE_COUNTS, job: 2 });

    expect(await countDeckCards(await createUser())).toEqual({ job: 2, interview: 6, blog: 6, news: 6 });
  });

  it('fills a shortage of insights with jobs', async () => {
    await publishContent({ job: 25, news: 3 });

    expect(await countDeckCards(await createUser())).toEqual({ job: 17, news: 3 });
  });

  it('is shorter when fewer than 20 items are eligible', async () => {
    await publishContent({ job: 2, blog: 1 });

    expect(await countDeckCards(await createUser())).toEqual({ job: 2, blog: 1 });
  });

  it('excludes saved items', async () => {
    const user = await createUser();
    await publishContent({ job: 2, blog: 2 });
    await requestAs(user).put('/favourites/job-0').send({});
    await requestAs(user).put('/saved-insights/blog/blog-0').send({});

    expect(await listDeckItemIds(user)).toEqual(['job-1', 'blog-1']);
  });

  it('puts items that were opened before after the others of their type', async () => {
    const user = await createUser();
    await publishContent({ job: 2, blog: 2 });
    await setCardStates(user, 'job-0', 'opened');
    await setCardStates(user, 'blog-0', 'opened');

    clock.advance(DAY_MS);

    expect(await listDeckItemIds(user)).toEqual(['job-1', 'job-0', 'blog-1', 'blog-0']);
  });
});

describe('job cards', () => {
  it('go from nearby to remote to the rest of the country, with the reason that applies', async () => {
    await publishJobs([
      { id: 'leeds', companyId: 'a', location: 'Leeds, UK' },
      { id: 'remote', companyId: 'b', location: 'Remote in UK', postedAt: getTimeAgo(5 * DAY_MS) },
      { id: 'watford', companyId: 'c', location: 'Watford, UK', postedAt: getTimeAgo(20 * DAY_MS) },
    ]);

    expect((await getDeck(await createUser())).cards).toMatchObject([
      { itemId: 'watford', reason: 'Matches Finance and London' },
      { itemId: 'remote', reason: 'Matches Finance' },
      { itemId: 'leeds', reason: 'Matches Finance' },
    ]);
  });

  it.each([
    ['in another country', { location: 'London, Ontario, Canada' }],
    ['remote within another country', { location: 'Remote in USA' }],
    ['on other topics', { topics: ['law'] }],
    ['posted over 30 days ago', { postedAt: '2026-12-11T11:59:59Z' }],
    ['past its deadline', { deadline: '2027-01-09' }],
  ])('never show a job %s', async (_description, jobOverrides) => {
    await publishJobs([{ id: 'eligible' }, jobOverrides]);

    expect(await listDeckItemIds(await createUser())).toEqual(['eligible']);
  });

  it('show at most two jobs of one company while others are available', async () => {
    await publishContent(AMPLE_COUNTS);
    clock.advance(2 * HOUR_MS);
    await publishJobs(Array(50).fill({ companyId: 'bulk' }));

    const { cards } = await getDeck(await createUser());

    expect(cards.filter((card) => card.itemType === 'job' && card.item.companyId === 'bulk')).toHaveLength(2);
  });

  it('show more jobs of one company when no others are available', async () => {
    await publishJobs(Array(5).fill({ companyId: 'bulk' }));

    expect(await countDeckCards(await createUser())).toEqual({ job: 5 });
  });

  it.each([
    [2027, ['job', 'internship']],
    [2028, ['internship', 'job']],
  ])('are ordered by kind for graduation in %i', async (graduationYear, expectedIds) => {
    await publishJobs([
      { id: 'job', kind: 'job' },
      { id: 'internship', kind: 'internship' },
    ]);

    expect(await listDeckItemIds(await createUser({ graduationYear }))).toEqual(expectedIds);
  });
});

describe('one deck a day', () => {
  it('stays the same when better jobs arrive', async () => {
    const user = await createUser();
    await publishContent(FULL_DECK_COUNTS);
    const firstDeck = await getDeck(user);

    clock.advance(2 * HOUR_MS);
    await publishJobs(3);

    expect(await getDeck(user)).toEqual(firstDeck);
  });

  it("is dated in the user's time zone", async () => {
    const user = await createUser({ timeZone: 'Pacific/Auckland' });

    expect((await getDeck(user)).date).toBe('2027-01-11');
  });

  it('results from concurrent first requests', async () => {
    const user = await createUser();
    await publishContent(AMPLE_COUNTS);

    const decks = await Promise.all(Array.from({ length: 8 }, () => getDeck(user)));

    expect(decks).toEqual(Array(8).fill(decks[0]));
    expect((await database.query('SELECT FROM deck_cards')).rowCount).toBe(20);
  });
});
