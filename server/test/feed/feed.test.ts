import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.ts';
import { encodeCursor } from '../../src/http/pagination.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { getTimeAgo } from '../support/clock.ts';
import { getFeedPage, listFeedItemIds, listFeedItems, publishContent } from '../support/deck.ts';
import { publishBlogPost } from '../support/insights.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { createUser } from '../support/users.ts';

describe('score', () => {
  it('adds 3 for each topic, 2 for the location and 7 less the age in whole days', async () => {
    const user = await createUser({ topics: ['finance', 'law'] });
    await publishJob({ topics: ['finance', 'law', 'sales'], postedAt: getTimeAgo(3 * DAY_MS - 1) });

    expect(await listFeedItems(user)).toMatchObject([{ score: 6 + 2 + 5 }]);
  });

  it('weights only jobs by 1.5 for an active seeker', async () => {
    const user = await createUser({ seekingStatus: 'active' });
    await publishContent({ job: 1, blog: 1 });

    expect(await listFeedItems(user)).toMatchObject([
      { itemType: 'job', score: 18 },
      { itemType: 'blog', score: 10 },
    ]);
  });

  it('puts an insight before a newer job of the same score', async () => {
    const user = await createUser();
    await publishJob({ id: 'job', location: 'Paris, France', postedAt: getTimeAgo(HOUR_MS) });
    await publishBlogPost({ id: 'post', publishedAt: getTimeAgo(2 * HOUR_MS) });

    expect(await listFeedItemIds(user)).toEqual(['post', 'job']);
  });
});

describe('reason', () => {
  it.each([
    ['Matches Finance and London', { topics: ['finance', 'sales'] }],
    ['Matches Finance, Design and London', { topics: ['finance', 'design', 'law'] }],
    ['Matches Law', { topics: ['law'], location: 'Paris, France' }],
    ['Matches London', { topics: ['sales'] }],
    ['New this week', { topics: ['sales'], location: 'Paris, France' }],
    ['Beyond your topics', { topics: [], location: '', postedAt: '2026-12-01T00:00:00Z' }],
  ])('is "%s" for %j', async (reason, jobOverrides) => {
    const user = await createUser({ topics: ['finance', 'design', 'law'] });
    await publishJob(jobOverrides);

    expect(await listFeedItems(user)).toMatchObject([{ reason }]);
  });
});

describe('pagination', () => {
  it('has no cursor after exactly one page of items', async () => {
    await publishContent({ job: 20 });

    const page = await getFeedPage(await createUser());

    expect([page.items.length, page.nextCursor]).toEqual([20, null]);
  });

  it('neither repeats nor skips items when scores decay and jobs arrive between pages', async () => {
    const user = await createUser();
    await publishContent({ job: 30, news: 30 });
    const expectedItems = await listFeedItems(user);
    const firstPage = await getFeedPage(user);

    clock.advance(3 * DAY_MS);
    await publishJobs(5);
    const laterItems = await listFeedItems(user, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...laterItems]).toEqual(expectedItems);
  });

  it('fills a page from behind hundreds of jobs of a hidden company', async () => {
    const user = await createUser();
    await publishJobs(300);
    await publishJob({ id: 'visible', companyId: 'other', postedAt: getTimeAgo(9 * DAY_MS) });
    await requestAs(user).put('/hidden-companies/northbank');

    expect((await getFeedPage(user)).items).toMatchObject([{ itemId: 'visible' }]);
  });

  it.each([
    ['text', 'not-a-cursor'],
    [
      'a time that is out of range',
      encodeCursor({ scoredAtMs: 9e15, after: { score: 1, publishedAtMs: 0, itemType: 'job', itemId: 'a' } }),
    ],
  ])('returns 400 for a cursor with %s', async (_description, cursor) => {
    const user = await createUser();

    const response = await requestAs(user).get('/feed').query({ cursor });

    expect([response.status, response.body.code]).toEqual([400, 'invalid_cursor']);
  });
});

it('keeps nearby jobs and all insights with nearMe', async () => {
  const user = await createUser();
  await publishJobs([
    { id: 'watford', location: 'Watford, UK' },
    { id: 'leeds', location: 'Leeds, UK' },
  ]);
  await publishBlogPost({ id: 'post' });

  expect(await listFeedItemIds(user, { nearMe: true })).toEqual(['watford', 'post']);
});

it('lists an older duplicate once the newer one has closed', async () => {
  const user = await createUser();
  await publishJobs([
    { id: 'older', title: 'Analyst', postedAt: getTimeAgo(DAY_MS) },
    { id: 'newer', title: 'Analyst', deadline: '2027-01-10' },
  ]);
  const idsBeforeDeadline = await listFeedItemIds(user);

  clock.advance(DAY_MS);

  expect([idsBeforeDeadline, await listFeedItemIds(user)]).toEqual([['newer'], ['older']]);
});

it.each(['/feed', '/deck'])('returns 404 from %s before onboarding', async (path) => {
  const account = await createAccount();

  const response = await requestAs(account).get(path);

  expect([response.status, response.body.code]).toEqual([404, 'profile_not_found']);
});
