import type { ReactElement } from 'react';

import { useInsightList } from '../../hooks/useInsightList';
import { InsightList } from './InsightList';
import { InsightRowSkeleton } from './InsightRowSkeleton';
import { NewsSwipeButton } from './NewsSwipeButton';

export function NewsList(): ReactElement {
  const newsQuery = useInsightList({ segment: 'news' });

  return (
    <InsightList
      query={newsQuery}
      contentName="headlines"
      emptyIcon="newspaper"
      skeleton={<InsightRowSkeleton coverPosition="none" />}
      header={newsQuery.data?.length === 0 ? undefined : <NewsSwipeButton />}
    />
  );
}
