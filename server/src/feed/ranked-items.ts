import type { Queryable } from '../database/pool.ts';
import { filterAvailableItems, type ItemAttributes } from './item-repository.ts';
import { listCandidates, type Candidate, type RankingQuery } from './ranking.ts';
import { matchesLocation, type Viewer } from './viewer.ts';

const FIRST_BATCH_SIZE = 32;
const MAX_BATCH_SIZE = 512;

export type AvailableItem = Candidate & ItemAttributes;

/** Yields the items of `query` that are available to `viewer` in feed order, reading batches on demand. */
export async function* iterateRankedItems(
  database: Queryable,
  viewer: Viewer,
  query: RankingQuery,
): AsyncGenerator<AvailableItem> {
  let { after } = query;
  for (let limit = FIRST_BATCH_SIZE; ; limit = Math.min(2 * limit, MAX_BATCH_SIZE)) {
    const candidates = await listCandidates(database, { ...query, after }, { now: viewer.now, limit });
    for (const item of await filterAvailableItems(database, viewer, candidates)) {
      // A job with several locations has consecutive, equal candidates.
      const isRepeated = item.itemId === after?.itemId && item.itemType === after.itemType;
      // A wider scope also contains the nearby jobs, scored there without their location points.
      const hasExactScore = item.isNearby === matchesLocation(item, viewer.location.keys);
      if (hasExactScore && !isRepeated) yield item;
      after = item;
    }
    if (candidates.length < limit) return;
    after = candidates[limit - 1];
  }
}
