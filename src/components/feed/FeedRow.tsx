import { memo, type ReactElement } from 'react';

import type { ContentItem } from '../../services/api/types';
import { InsightRow } from '../insights/InsightRow';
import { JobCard } from '../jobs/JobCard';

interface FeedRowProps {
  content: ContentItem;
  /** Why the item is suggested. */
  reason?: string;
}

export const FeedRow = memo(function FeedRow({ content, reason }: FeedRowProps): ReactElement {
  return content.itemType === 'job' ? (
    <JobCard job={content.item} reason={reason} />
  ) : (
    <InsightRow insight={content} reason={reason} />
  );
});
