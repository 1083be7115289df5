import type { ReactElement } from 'react';

import type { ListQueryState } from '../../hooks/queryState';
import type { InsightItem } from '../../services/api/types';
import { getInsightKey } from '../../store/sync/applyChange';
import type { GradientName } from '../../theme';
import { QueryList } from '../query';
import { EmptyState, getAlternatingGradients, type IconName } from '../ui';
import { BlogPostRow } from './BlogPostRow';
import { InterviewRow } from './InterviewRow';
import { NewsRow } from './NewsRow';

interface InsightListProps {
  query: ListQueryState<InsightItem>;
  /** Completes "No … yet" and "We couldn’t load …". */
  contentName: string;
  emptyIcon: IconName;
  skeleton: ReactElement;
  header?: ReactElement;
  scrollResetKey?: string;
  renderItem?: (insight: InsightItem, index: number) => ReactElement;
}

export function renderRowByType(insight: InsightItem, gradient?: GradientName): ReactElement {
  switch (insight.itemType) {
    case 'interview':
      return <InterviewRow insight={insight} />;
    case 'blog':
      return <BlogPostRow insight={insight} gradient={gradient} />;
    case 'news':
      return <NewsRow insight={insight} />;
  }
}

/** A paginated list of one type of insight, in that type's row design. */
export function InsightList({ emptyIcon, renderItem, ...listProps }: InsightListProps): ReactElement {
  const { query, contentName } = listProps;
  const gradientsByItem = getAlternatingGradients(query.data ?? []);

  return (
    <QueryList
      {...listProps}
      testID="insight-list"
      offlineMessage="You're offline"
      emptyState={
        <EmptyState
          icon={emptyIcon}
          title={`No ${contentName} yet`}
          message="New ones appear here as they’re published."
          action={{ label: 'Refresh', isSubmitting: query.isFetching, onPress: query.refetch }}
        />
      }
      keyExtractor={getInsightKey}
      renderItem={renderItem ?? ((insight) => renderRowByType(insight, gradientsByItem.get(insight)))}
    />
  );
}
