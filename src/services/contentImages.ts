import { getInsightImageUrl } from '../utils/insightFormatting';
import type { ContentItem } from './api/types';

export function getCoverImageUrl(content: ContentItem): string | null {
  return content.itemType === 'job' ? content.item.companyCoverImageUrl : getInsightImageUrl(content);
}

export function getImageUrls(content: ContentItem): string[] {
  const logoUrl = content.itemType === 'job' ? content.item.companyLogoUrl : null;
  return [getCoverImageUrl(content), logoUrl].filter((url) => url !== null);
}
