import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { requestAs } from '../support/client.ts';
import {
  FULL_DECK_COUNTS,
  getCard,
  getDeck,
  listDeckItemIds,
  listFeedItemIds,
  publishContent,
  setCardStates,
} from '../support/deck.ts';
import { withdrawBlogPost } from '../support/insights.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { clock } from '../support/server.ts';
import { createUser, type TestUser } from '../support/users.ts';

describe.each([
  {
    description: 'a closed job',
    itemId: 'job-0',
    replacementId: 'job-8',
    removeItem: () => publishJob({ id: 'job-0', status: 'closed' }),
  },
  {
    description: 'a job with an application',
    itemId: 'job-0',
    replacementId: 'job-8',
    removeItem: (user: TestUser) => requestAs(user).put('/applications/job-0').send({ stage: 'applied' }),
  },
  {
    description: 'a job of a hidden company',
    itemId: 'job-0',
    replacementId: 'job-8',
    removeItem: (user: TestUser) => requestAs(user).put('/hidden-companies/company-0'),
  },
  {
    description: 'a withdrawn insight',
    itemId: 'blog-0',
    replacementId: 'blog-4',
    removeItem: () => withdrawBlogPost('blog-0'),
  },
])('$description', ({ itemId, replacementId, removeItem }) => {
  it('leaves the feed', async () => {
    const user = await createUser();
    await publishContent({ job: 1, blog: 1 });

    await removeItem(user);

    expect(await listFeedItemIds(user)).toEqual(['job-0', 'blog-0'].filter((id) => id !== itemId));
  });

  it.each(['pending', 'opened'] as const)('is replaced when its card is %s', async (state) => {
    const user = await createUser();
    await publishContent({ job: 9, interview: 5, blog: 5, news: 5 });
    await setCardStates(user, itemId, state);
    const expectedIds = (await listDeckItemIds(user)).map((id) => (id === itemId ? replacementId : id));

    await removeItem(user);

    expect((await listDeckItemIds(user)).sort()).toEqual(expectedIds.sort());
  });

  it('keeps its swiped card', async () => {
    const user = await createUser();
    await publishContent(FULL_DECK_COUNTS);
    await setCardStates(user, itemId, 'saved');

    await removeItem(user);

    expect((await getCard(user, itemId)).state).toBe('saved');
  });
});

describe.each([
  ['saved', '/favourites/original', {}],
  ['applied to', '/applications/original', { stage: 'applied' }],
])('a repost of a job that the user has %s', (_description, path, body) => {
  it.each([
    ['stays out of the deck while the job is open', 'open', []],
    ['enters the deck once the job has closed', 'closed', ['repost']],
  ] as const)('%s', async (_expectation, status, expectedIds) => {
    const user = await createUser();
    const job = await publishJob({ id: 'original' });
    await requestAs(user).put(path).send(body);

    await publishJobs([
      { ...job, status },
      { ...job, id: 'repost', postedAt: clock.getNow().toISOString() },
    ]);

    expect(await listDeckItemIds(user)).toEqual(expectedIds);
  });
});

it('keeps the type order when an insight replaces a job', async () => {
  const user = await createUser();
  await publishContent({ ...FULL_DECK_COUNTS, news: 5 });
  const [, ...remainingIds] = await listDeckItemIds(user);

  await publishJob({ id: 'job-0', status: 'closed' });

  expect(await listDeckItemIds(user)).toEqual([...remainingIds, 'news-4']);
});

it('completes a short deck when content arrives', async () => {
  const user = await createUser();
  await getDeck(user);

  await publishContent(FULL_DECK_COUNTS);

  expect(await listDeckItemIds(user)).toHaveLength(20);
});

describe.each([
  ['deck', listDeckItemIds],
  ['feed', listFeedItemIds],
])('dismissals in the %s', (_name, listItemIds) => {
  it.each([
    [30 * DAY_MS - 1, []],
    [30 * DAY_MS, ['news-0']],
  ])('last 30 days: after %i ms it has %j', async (elapsedMs, expectedIds) => {
    const user = await createUser();
    await publishContent({ news: 1 });
    await setCardStates(user, 'news-0', 'dismissed');

    clock.advance(elapsedMs);

    expect(await listItemIds(user)).toEqual(expectedIds);
  });

  it('cover a duplicate that is published later', async () => {
    const user = await createUser();
    await publishJob({ id: 'original', title: 'Risk Analyst' });
    await setCardStates(user, 'original', 'dismissed');

    clock.advance(DAY_MS);
    await publishJob({ id: 'duplicate', title: 'RISK  analyst' });

    expect(await listItemIds(user)).toEqual([]);
  });

  it('do not affect other users', async () => {
    await publishContent({ job: 1 });
    await setCardStates(await createUser(), 'job-0', 'dismissed');

    expect(await listItemIds(await createUser())).toEqual(['job-0']);
  });
});
