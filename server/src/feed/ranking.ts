// Lists items in exact score order without scoring the whole catalogue. A tier holds the items that differ
// only by age, so its best items are its newest, which ranking_entries returns from an index.
import type { Queryable } from '../database/pool.ts';
import { listNewestEntries, type EntryBound, type TopicMatch } from './ranking-repository.ts';
import { compareRankedItems, getScore, getTimeRange, type RankedItem, type ScoreFactors } from './score.ts';

export interface RankingSource {
  scopes: string[];
  hasJobs: boolean;
  isNearby: boolean;
  weight: number;
}

export interface RankingQuery {
  sources: RankingSource[];
  topicMatches: TopicMatch[];
  scoredAtMs: number;
  minPublishedAtMs?: number;
  /** The result starts with the item that follows this one. */
  after?: RankedItem;
}

export interface Candidate extends RankedItem {
  isNearby: boolean;
}

type Tier = RankingSource & TopicMatch & ScoreFactors;

/** The tier with the highest possible score comes first. */
function listTiers({ sources, topicMatches, scoredAtMs }: RankingQuery): Tier[] {
  return sources
    .filter((source) => source.scopes.length > 0)
    .flatMap((source) => topicMatches.map((topicMatch) => ({ ...source, ...topicMatch, scoredAtMs })))
    .sort((left, right) => getScore(right, scoredAtMs) - getScore(left, scoredAtMs));
}

function createTimeBound(publishedAtMs: number): EntryBound {
  return { publishedAtMs, itemType: '', itemId: '' };
}

/** The entries of `tier` below the returned bound are those that follow `after` in feed order. */
function getEndBound(tier: Tier, after: RankedItem | undefined): EntryBound {
  if (!after) return createTimeBound(Infinity);

  // The entries in this range tie with `after`. Among them, insights precede jobs, then newer precede older.
  const { startMs, endMs } = getTimeRange(tier, after.score);
  const isAfterJob = after.itemType === 'job';
  if (tier.hasJobs !== isAfterJob) return createTimeBound(isAfterJob ? startMs : endMs);
  if (after.publishedAtMs < startMs) return createTimeBound(startMs);
  if (after.publishedAtMs >= endMs) return createTimeBound(endMs);
  return after;
}

/** Returns the first `limit` candidates in feed order. It applies none of a user's exclusions. */
export async function listCandidates(
  database: Queryable,
  query: RankingQuery,
  { now, limit }: { now: Date; limit: number },
): Promise<Candidate[]> {
  let candidates: Candidate[] = [];
  for (const tier of listTiers(query)) {
    // Once `limit` candidates exist, a tier is read only where it can reach the last one's score.
    const minScore = candidates.at(limit - 1)?.score ?? 0;
    const startMs = Math.max(getTimeRange(tier, minScore).startMs, query.minPublishedAtMs ?? -Infinity);
    const end = getEndBound(tier, query.after);
    // A bound without an item excludes every entry of its own time.
    const isRangeEmpty = end.itemId === '' ? startMs >= end.publishedAtMs : startMs > end.publishedAtMs;
    if (isRangeEmpty) continue;

    const { scopes, topicSetIds, isNearby } = tier;
    const entries = await listNewestEntries(database, { scopes, topicSetIds, startMs, end, now, limit });
    candidates = entries
      .map((entry) => ({ ...entry, isNearby, score: getScore(tier, entry.publishedAtMs) }))
      .concat(candidates)
      .sort(compareRankedItems)
      .slice(0, limit);
  }
  return candidates;
}
