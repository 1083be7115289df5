const ACRONYM_PATTERN = /\b(ai|cv|hr|mba)\b/g;

interface InterviewFields {
  title: string;
  leaderRole: string;
  company: string;
  durationSec: number;
  thumbnailUrl: string | null;
}

type InsightFields =
  | { itemType: 'interview'; item: InterviewFields }
  | {
      itemType: 'blog';
      item: { title: string; authorName: string; readingTimeMin: number; imageUrl: string | null };
    }
  | { itemType: 'news'; item: { headline: string; sourceName: string; imageUrl: string | null } };

export function getInsightTitle({ itemType, item }: InsightFields): string {
  return itemType === 'news' ? item.headline : item.title;
}

/** Returns the leader's role and company, the author or the publication. */
export function getInsightSource({ itemType, item }: InsightFields): string {
  switch (itemType) {
    case 'interview':
      return `${item.leaderRole}, ${item.company}`;
    case 'blog':
      return item.authorName;
    case 'news':
      return item.sourceName;
  }
}

export function getInsightImageUrl({ itemType, item }: InsightFields): string | null {
  return itemType === 'interview' ? item.thumbnailUrl : item.imageUrl;
}

/** Returns "7 min" or "4 min read". A news article has no duration. */
export function formatInsightDuration({ itemType, item }: InsightFields): string | undefined {
  if (itemType === 'news') return undefined;
  return itemType === 'interview'
    ? formatDuration(item.durationSec)
    : `${item.readingTimeMin}\u00A0min\u00A0read`;
}

/** Returns "45 sec" or "7 min", with a no-break space. */
export function formatDuration(durationSec: number): string {
  return durationSec < 60
    ? `${Math.max(1, durationSec)}\u00A0sec`
    : `${Math.round(durationSec / 60)}\u00A0min`;
}

/** Converts a slug such as "cv-tips" to "CV tips". */
export function formatBlogCategory(category: string): string {
  const label = category.replaceAll('-', ' ').replace(ACRONYM_PATTERN, (acronym) => acronym.toUpperCase());
  return label.charAt(0).toUpperCase() + label.slice(1);
}
