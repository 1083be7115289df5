import type { ContentItem } from '../services/api/types';
import {
  formatInsightDuration,
  getInsightImageUrl,
  getInsightSource,
  getInsightTitle,
} from './insightFormatting';
import { formatCompanyAndLocation } from './jobFormatting';

export function getCardText(content: ContentItem): { title: string; source: string } {
  if (content.itemType === 'job') {
    return { title: content.item.title, source: formatCompanyAndLocation(content.item) };
  }
  return {
    title: getInsightTitle(content),
    source: [getInsightSource(content), formatInsightDuration(content)].filter(Boolean).join(' · '),
  };
}

export function getCoverImageUrl(content: ContentItem): string | null {
  return content.itemType === 'job' ? content.item.companyCoverImageUrl : getInsightImageUrl(content);
}
