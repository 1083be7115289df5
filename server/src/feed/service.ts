import { z } from 'zod';
import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { buildPage, decodeCursor, PAGE_SIZE } from '../http/pagination.ts';
import { listTopics } from '../topics/repository.ts';
import { attachContent } from './item-repository.ts';
import { iterateRankedItems, type AvailableItem } from './ranked-items.ts';
import { getLocationScopes, listTopicMatches } from './ranking-repository.ts';
import type { RankingSource } from './ranking.ts';
import { formatReason } from './reason.ts';
import { INSIGHT_TYPES, ITEM_TYPES } from './item-key.ts';
import type { Viewer } from './viewer.ts';

const ACTIVE_SEEKER_JOB_WEIGHT = 1.5;
const JOB_KINDS: Schemas['JobKind'][] = ['job', 'internship'];

// The range covers every timestamp that the API accepts, and none that PostgreSQL cannot read.
const timeMsSchema = z.int().min(Date.UTC(999, 0)).max(Date.UTC(3001, 0));

export const feedCursorSchema = z.object({
  scoredAtMs: timeMsSchema,
  after: z.object({
    score: z.number(),
    publishedAtMs: timeMsSchema,
    itemType: z.enum(ITEM_TYPES),
    itemId: z.string(),
  }),
});

function listSources({ profile, location }: Viewer, nearMe: boolean): RankingSource[] {
  const weight = profile.seekingStatus === 'active' ? ACTIVE_SEEKER_JOB_WEIGHT : 1;
  const nearbyScopes = JOB_KINDS.flatMap((kind) => getLocationScopes(kind, location.keys));
  return [
    { scopes: nearbyScopes, hasJobs: true, isNearby: true, weight },
    { scopes: nearMe ? [] : JOB_KINDS, hasJobs: true, isNearby: false, weight },
    { scopes: [...INSIGHT_TYPES], hasJobs: false, isNearby: false, weight: 1 },
  ];
}

export async function listFeed(
  database: Queryable,
  viewer: Viewer,
  { nearMe = false, cursor }: { nearMe?: boolean; cursor?: string },
): Promise<Schemas['FeedPage']> {
  const { scoredAtMs = viewer.now.getTime(), after } = decodeCursor(cursor, feedCursorSchema) ?? {};
  const topicMatches = await listTopicMatches(database, viewer.profile.topics);
  const sources = listSources(viewer, nearMe);

  const rankedItems: AvailableItem[] = [];
  for await (const item of iterateRankedItems(database, viewer, {
    sources,
    topicMatches,
    scoredAtMs,
    after,
  })) {
    rankedItems.push(item);
    if (rankedItems.length > PAGE_SIZE) break;
  }
  const page = buildPage(rankedItems, ({ score, publishedAtMs, itemType, itemId }) => ({
    scoredAtMs,
    after: { score, publishedAtMs, itemType, itemId },
  }));

  const allTopics = await listTopics(database);
  const rows = page.items.map((item) => ({
    itemType: item.itemType,
    itemId: item.itemId,
    score: item.score,
    reason: formatReason(item, viewer, allTopics),
  }));
  return { items: await attachContent(database, rows, viewer.now), nextCursor: page.nextCursor };
}
