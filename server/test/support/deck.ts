import type { Schemas } from '../../src/api/types.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { requestAs, type SignedInUser } from './client.ts';
import { getTimeAgo } from './clock.ts';
import { buildBlogPost, buildInterview, buildNewsArticle, publishInsights } from './insights.ts';
import { publishJobs } from './jobs.ts';

type ItemCounts = Partial<Record<Schemas['DeckCard']['itemType'], number>>;

export const FULL_DECK_COUNTS = { job: 8, interview: 4, blog: 4, news: 4 };

function listIds(prefix: string, count: number) {
  return Array.from({ length: count }, (_value, index) => `${prefix}-${index}`);
}

/** Publishes items that match the default profile. IDs are `job-0`, `job-1`, `blog-0` and so on, newest first. */
export async function publishContent({ job = 0, interview = 0, blog = 0, news = 0 }: ItemCounts) {
  const buildFields = (id: string, index: number) => ({ id, publishedAt: getTimeAgo(index * MINUTE_MS) });
  if (job)
    await publishJobs(
      listIds('job', job).map((id, index) => ({
        id,
        companyId: `company-${index}`,
        postedAt: getTimeAgo(index * MINUTE_MS),
      })),
    );
  if (interview)
    await publishInsights('interviews', listIds('interview', interview).map(buildFields).map(buildInterview));
  if (blog) await publishInsights('blog-posts', listIds('blog', blog).map(buildFields).map(buildBlogPost));
  if (news)
    await publishInsights('news-articles', listIds('news', news).map(buildFields).map(buildNewsArticle));
}

export async function getDeck(user: SignedInUser): Promise<Schemas['Deck']> {
  return (await requestAs(user).get('/deck').expect(200)).body;
}

export async function listDeckItemIds(user: SignedInUser) {
  return (await getDeck(user)).cards.map((card) => card.itemId);
}

export async function countDeckCards(user: SignedInUser) {
  const counts: ItemCounts = {};
  for (const { itemType } of (await getDeck(user)).cards) counts[itemType] = (counts[itemType] ?? 0) + 1;
  return counts;
}

export async function getCard(user: SignedInUser, itemId: string) {
  const card = (await getDeck(user)).cards.find((candidate) => candidate.itemId === itemId);
  if (!card) throw new Error(`The deck has no card with itemId "${itemId}"`);
  return card;
}

export function postCardState(user: SignedInUser, cardId: string, state: Schemas['CardState']) {
  return requestAs(user).post(`/deck/${cardId}/state`).send({ state });
}

/** Applies `states` in order to today's card for `itemId`. */
export async function setCardStates(user: SignedInUser, itemId: string, ...states: Schemas['CardState'][]) {
  const card = await getCard(user, itemId);
  for (const state of states) await postCardState(user, card.id, state).expect(200);
}

export async function getFeedPage(
  user: SignedInUser,
  query: { nearMe?: boolean; cursor?: string | null } = {},
): Promise<Schemas['FeedPage']> {
  return (await requestAs(user).get('/feed').query(query).expect(200)).body;
}

/** Reads every page. */
export async function listFeedItems(
  user: SignedInUser,
  query: { nearMe?: boolean; cursor?: string | null } = {},
): Promise<Schemas['FeedItem'][]> {
  const { items, nextCursor } = await getFeedPage(user, query);
  return nextCursor ? [...items, ...(await listFeedItems(user, { ...query, cursor: nextCursor }))] : items;
}

export async function listFeedItemIds(user: SignedInUser, query?: { nearMe?: boolean }) {
  return (await listFeedItems(user, query)).map((item) => item.itemId);
}
