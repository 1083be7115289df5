import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { INSIGHT_TYPES, type ItemKey, type ItemType } from '../feed/item-key.ts';
import type { AvailableItem } from '../feed/ranked-items.ts';
import { listTopicMatches } from '../feed/ranking-repository.ts';
import type { Viewer } from '../feed/viewer.ts';
import { iterateEligibleItems, type SelectionContext } from './eligible-items.ts';
import { selectJobs } from './job-selection.ts';

export const DECK_SIZE = 20;
const JOB_QUOTA = 8;
const NOT_LOOKING_JOB_QUOTA = 4;

function countItems(items: ItemKey[], itemType: ItemType): number {
  return items.filter((item) => item.itemType === itemType).length;
}

/** Returns up to `itemCount` insights of one type, unseen ones first. */
async function selectInsightsOfType(
  context: SelectionContext,
  itemType: Schemas['InsightType'],
  itemCount: number,
): Promise<AvailableItem[]> {
  const sources = [{ scopes: [itemType], hasJobs: false, isNearby: false, weight: 1 }];
  const unseenItems: AvailableItem[] = [];
  const seenItems: AvailableItem[] = [];
  for await (const item of iterateEligibleItems(context, { sources, topicMatches: context.topicMatches })) {
    (item.isSeen ? seenItems : unseenItems).push(item);
    if (unseenItems.length === itemCount) break;
  }
  return [...unseenItems, ...seenItems].slice(0, itemCount);
}

/** Returns up to `itemCount` insights in round-robin order, so that any prefix keeps the types balanced. */
async function selectInsights(context: SelectionContext, itemCount: number): Promise<AvailableItem[]> {
  const entries: { item: AvailableItem; roundIndex: number }[] = [];
  for (const itemType of INSIGHT_TYPES) {
    const keptCount = countItems(context.keptCards, itemType);
    const items = await selectInsightsOfType(context, itemType, itemCount);
    entries.push(...items.map((item, index) => ({ item, roundIndex: keptCount + index })));
  }
  return entries
    .sort((left, right) => left.roundIndex - right.roundIndex)
    .slice(0, itemCount)
    .map((entry) => entry.item);
}

/** Selects the items that complete a deck. Insights fill a shortage of jobs, and jobs a shortage of insights. */
export async function selectItems(
  database: Queryable,
  viewer: Viewer,
  keptCards: ItemKey[],
): Promise<AvailableItem[]> {
  const missingCount = DECK_SIZE - keptCards.length;
  if (missingCount === 0) return [];

  const topicMatches = await listTopicMatches(database, viewer.profile.topics);
  const context = { database, viewer, topicMatches, keptCards };
  const insights = await selectInsights(context, missingCount);

  const jobQuota = viewer.profile.seekingStatus === 'not_looking' ? NOT_LOOKING_JOB_QUOTA : JOB_QUOTA;
  const remainingJobQuota = Math.min(jobQuota - countItems(keptCards, 'job'), missingCount);
  const jobs = await selectJobs(context, Math.max(remainingJobQuota, missingCount - insights.length));
  return [...jobs, ...insights].slice(0, missingCount);
}
