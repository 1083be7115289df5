import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { requestAs } from '../support/client.ts';
import {
  getCard,
  listDeckItemIds,
  listFeedItemIds,
  postCardState,
  publishContent,
  setCardStates,
} from '../support/deck.ts';
import { withdrawBlogPost } from '../support/insights.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { clock, database } from '../support/server.ts';
import { createUser, type TestUser } from '../support/users.ts';

let user: TestUser;

beforeEach(async () => {
  user = await createUser();
  await publishContent({ job: 1, blog: 1 });
});

async function listSavedIds() {
  const favourites = await requestAs(user).get('/favourites');
  const savedInsights = await requestAs(user).get('/saved-insights');
  return [...favourites.body.items, ...savedInsights.body.items].map((item) => item.jobId ?? item.itemId);
}

describe.each([
  { itemId: 'job-0', savePath: '/favourites/job-0' },
  { itemId: 'blog-0', savePath: '/saved-insights/blog/blog-0' },
])('the card of $itemId', ({ itemId, savePath }) => {
  it('saves its item on a right swipe', async () => {
    await setCardStates(user, itemId, 'saved');

    expect(await listSavedIds()).toEqual([itemId]);
  });

  it('reverses its save on undo', async () => {
    await setCardStates(user, itemId, 'saved', 'pending');

    expect(await listSavedIds()).toEqual([]);
  });

  it('reverses a save that arrived twice', async () => {
    await setCardStates(user, itemId, 'saved', 'saved', 'pending');

    expect(await listSavedIds()).toEqual([]);
  });

  it('keeps, on undo, an item that was saved before the swipe', async () => {
    await setCardStates(user, itemId, 'opened');
    await requestAs(user).put(savePath).send({});

    await setCardStates(user, itemId, 'saved', 'pending');

    expect(await listSavedIds()).toEqual([itemId]);
  });

  it('keeps, on a repeated undo, an item that was saved after the first undo', async () => {
    await setCardStates(user, itemId, 'saved', 'pending');
    await requestAs(user).put(savePath).send({});

    await setCardStates(user, itemId, 'pending');

    expect(await listSavedIds()).toEqual([itemId]);
  });

  it('returns to the feed when its dismissal is undone', async () => {
    await setCardStates(user, itemId, 'dismissed', 'pending');

    expect(await listFeedItemIds(user)).toContain(itemId);
  });
});

it.each(['saved', 'dismissed'] as const)('does not overwrite %s with opened', async (state) => {
  await setCardStates(user, 'job-0', state, 'opened');

  expect((await getCard(user, 'job-0')).state).toBe(state);
});

it('returns 409 and keeps the card pending at 500 favourites', async () => {
  const card = await getCard(user, 'job-0');
  const jobIds = (await publishJobs(500)).map((job) => job.id);
  await database.query('INSERT INTO favourites SELECT $1, unnest($2::text[]), $3', [
    user.id,
    jobIds,
    clock.getNow(),
  ]);

  const response = await postCardState(user, card.id, 'saved');

  expect([response.status, response.body.code]).toEqual([409, 'favourite_limit_reached']);
  expect((await getCard(user, 'job-0')).state).toBe('pending');
});

it("returns 404 for another user's card", async () => {
  const card = await getCard(user, 'job-0');

  const response = await postCardState(await createUser(), card.id, 'dismissed');

  expect([response.status, response.body.code]).toEqual([404, 'card_not_found']);
});

describe('a state that arrives late', () => {
  it('saves the item of a card from three weeks ago', async () => {
    const card = await getCard(user, 'job-0');
    clock.advance(21 * DAY_MS);

    await postCardState(user, card.id, 'saved');

    expect(await listSavedIds()).toEqual(['job-0']);
  });

  it('saves a job after its card has left the deck', async () => {
    const card = await getCard(user, 'job-0');
    await publishJob({ id: 'job-0', status: 'closed' });
    await listDeckItemIds(user);

    await postCardState(user, card.id, 'saved');

    expect(await listSavedIds()).toEqual(['job-0']);
  });

  it('returns 404 for the save of an insight that was withdrawn meanwhile', async () => {
    const card = await getCard(user, 'blog-0');
    await withdrawBlogPost('blog-0');

    const response = await postCardState(user, card.id, 'saved');

    expect([response.status, response.body.code]).toEqual([404, 'insight_not_found']);
  });

  it("removes from today's deck an item that was dismissed in yesterday's", async () => {
    const card = await getCard(user, 'job-0');
    clock.advance(DAY_MS);
    await listDeckItemIds(user);

    await postCardState(user, card.id, 'dismissed');

    expect(await listDeckItemIds(user)).toEqual(['blog-0']);
  });
});
