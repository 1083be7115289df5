import type { ContentItem } from '../../services/api/types';
import { formatInsightDuration, getInsightSource, getInsightTitle } from '../../utils/insightFormatting';
import { formatCompanyAndLocation } from '../../utils/jobFormatting';

export function getCardText(content: ContentItem): { title: string; source: string } {
  if (content.itemType === 'job') {
    return { title: content.item.title, source: formatCompanyAndLocation(content.item) };
  }
  return {
    title: getInsightTitle(content),
    source: [getInsightSource(content), formatInsightDuration(content)].filter(Boolean).join(' · '),
  };
}
