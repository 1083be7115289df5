import type { Queryable } from '../database/pool.ts';
import { formatItemKey, type ItemKey } from '../feed/item-key.ts';
import { iterateRankedItems, type AvailableItem } from '../feed/ranked-items.ts';
import type { TopicMatch } from '../feed/ranking-repository.ts';
import type { RankingQuery } from '../feed/ranking.ts';
import type { Viewer } from '../feed/viewer.ts';

export interface SelectionContext {
  database: Queryable;
  viewer: Viewer;
  topicMatches: TopicMatch[];
  /** The cards that stay in the deck. */
  keptCards: ItemKey[];
}

/** Yields, by descending score, the available items that are neither saved nor already in the deck. */
export async function* iterateEligibleItems(
  { database, viewer, keptCards }: SelectionContext,
  query: Omit<RankingQuery, 'scoredAtMs'>,
): AsyncGenerator<AvailableItem> {
  const keptKeys = new Set(keptCards.map(formatItemKey));
  for await (const item of iterateRankedItems(database, viewer, {
    ...query,
    scoredAtMs: viewer.now.getTime(),
  })) {
    if (!item.isSaved && !keptKeys.has(formatItemKey(item))) yield item;
  }
}
