import type { Schemas } from '../api/types.ts';
import type { AvailableItem } from './ranked-items.ts';
import { getRecencyPoints } from './score.ts';
import type { Viewer } from './viewer.ts';

/** More names do not fit on a card. */
const MAX_NAME_COUNT = 3;

const listFormat = new Intl.ListFormat('en-GB');

export function formatReason(
  item: AvailableItem,
  { profile, location, now }: Viewer,
  allTopics: Schemas['Topic'][],
): string {
  const locationNames = item.isNearby ? [location.name] : [];
  const topicNames = allTopics
    .filter((topic) => item.topics.includes(topic.id) && profile.topics.includes(topic.id))
    .map((topic) => topic.name)
    .slice(0, MAX_NAME_COUNT - locationNames.length);

  const names = [...topicNames, ...locationNames];
  if (names.length > 0) return `Matches ${listFormat.format(names)}`;
  return getRecencyPoints(item.publishedAtMs, now.getTime()) > 0 ? 'New this week' : 'Beyond your topics';
}
