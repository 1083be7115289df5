import type { InsightItem } from '../services/api/types';

const ACRONYM_PATTERN = /\b(ai|cv|hr|mba)\b/g;

export function getInsightTitle({ itemType, item }: InsightItem): string {
  return itemType === 'news' ? item.headline : item.title;
}

/** Returns the leader's role and company, the author or the publication. */
export function getInsightSource({ itemType, item }: InsightItem): string {
  switch (itemType) {
    case 'interview':
      return `${item.leaderRole}, ${item.company}`;
    case 'blog':
      return item.authorName;
    case 'news':
      return item.sourceName;
  }
}

export function getInsightImageUrl({ itemType, item }: InsightItem): string | null {
  return itemType === 'interview' ? item.thumbnailUrl : item.imageUrl;
}

/** Returns "7 min" or "4 min read". A news article has no duration. */
export function formatInsightDuration({ itemType, item }: InsightItem): string | undefined {
  if (itemType === 'news') return undefined;
  return itemType === 'interview' ? formatDuration(item.durationSec) : `${item.readingTimeMin} min read`;
}

/** Returns "45 sec" or "7 min". */
export function formatDuration(durationSec: number): string {
  return durationSec < 60 ? `${Math.max(1, durationSec)} sec` : `${Math.round(durationSec / 60)} min`;
}

/** Returns "0:07" or "12:30". */
export function formatPlaybackTime(positionSec: number): string {
  const seconds = String(Math.floor(positionSec % 60)).padStart(2, '0');
  return `${Math.floor(positionSec / 60)}:${seconds}`;
}

/** Converts a slug such as "cv-tips" to "CV tips". */
export function formatBlogCategory(category: string): string {
  const label = category.replaceAll('-', ' ').replace(ACRONYM_PATTERN, (acronym) => acronym.toUpperCase());
  return label.charAt(0).toUpperCase() + label.slice(1);
}
