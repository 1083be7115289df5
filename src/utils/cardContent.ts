import type { ContentItem } from '../services/api/types';
import {
  formatInsightDuration,
  getInsightImageUrl,
  getInsightSource,
  getInsightTitle,
} from './insightFormatting';
import { formatCompanyAndLocation } from './jobFormatting';

interface CardText {
  title: string;
  source: string;
  /** A news article's summary, or another insight's duration. */
  detail?: string;
}

export function getCardText(content: ContentItem): CardText {
  if (content.itemType === 'job') {
    return { title: content.item.title, source: formatCompanyAndLocation(content.item) };
  }
  return {
    title: getInsightTitle(content),
    source: getInsightSource(content),
    detail: content.itemType === 'news' ? content.item.summary : formatInsightDuration(content),
  };
}

export function getCoverImageUrl(content: ContentItem): string | null {
  return content.itemType === 'job' ? content.item.companyCoverImageUrl : getInsightImageUrl(content);
}
