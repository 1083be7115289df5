import type { ReactElement } from 'react';

import { useInsightList } from '../../hooks/useInsightList';
import type { SearchSegment } from '../../hooks/useInsightSearch';
import { getInsightKey } from '../../store/sync/applyChange';
import { QueryList } from '../query';
import { getAlternatingGradients } from '../ui';
import { InsightRow } from './InsightRow';
import { InsightRowSkeleton } from './InsightRowSkeleton';
import { NewsSwipeButton } from './NewsSwipeButton';
import { NoInsightMatchesState } from './NoInsightMatchesState';

interface InsightSearchResultsProps {
  q: string;
  segment: SearchSegment;
  onSearchAll: () => void;
  onClear: () => void;
}

export function InsightSearchResults({
  q,
  segment,
  ...emptyStateActions
}: InsightSearchResultsProps): ReactElement {
  const resultsQuery = useInsightList({ q, segment: segment === 'all' ? undefined : segment });
  const gradientsByItem = getAlternatingGradients(resultsQuery.data ?? []);

  return (
    <QueryList
      testID="insight-results"
      query={resultsQuery}
      contentName="results"
      offlineMessage="You're offline"
      skeleton={<InsightRowSkeleton />}
      header={segment === 'news' && resultsQuery.data?.length ? <NewsSwipeButton q={q} /> : undefined}
      emptyState={<NoInsightMatchesState isNarrowed={segment !== 'all'} {...emptyStateActions} />}
      scrollResetKey={`${segment}:${q}`}
      keyExtractor={getInsightKey}
      renderItem={(insight) => <InsightRow insight={insight} gradient={gradientsByItem.get(insight)} />}
    />
  );
}
