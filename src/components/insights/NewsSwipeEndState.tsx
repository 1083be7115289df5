import type { ReactElement } from 'react';

import { hasQueryFailed, type ListQueryState } from '../../hooks/queryState';
import type { CardStackOptions } from '../../hooks/useCardStack';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { InsightItem } from '../../services/api/types';
import { CardStackSkeleton } from '../deck/CardStackSkeleton';
import { ContentScrollView, EmptyState, ErrorState, TextLink } from '../ui';

interface NewsSwipeEndStateProps extends Pick<CardStackOptions<InsightItem>, 'swipes' | 'onUndo'> {
  query: ListQueryState<InsightItem>;
  onClose: () => void;
}

function formatSummary(savedCount: number): string {
  if (savedCount === 0) return 'New headlines appear here as they’re published.';
  return `You added ${savedCount} ${savedCount === 1 ? 'article' : 'articles'} to Saved.`;
}

/** Replaces the stack when no loaded card remains, whether or not there is another page. */
export function NewsSwipeEndState({ query, swipes, onUndo, onClose }: NewsSwipeEndStateProps): ReactElement {
  const isOnline = useIsOnline();
  const lastSwipe = swipes.at(-1);
  const hasFailed = hasQueryFailed(query) || query.nextPage?.hasError;

  if (query.nextPage && !hasFailed) return <CardStackSkeleton label="Loading more headlines" />;
  return (
    <ContentScrollView>
      {query.nextPage ? (
        <ErrorState
          title="We couldn’t load more headlines"
          isOffline={!isOnline}
          onRetry={query.nextPage.fetch}
        />
      ) : (
        <EmptyState
          icon="newspaper"
          secondaryIcon="checkmark"
          title="You’re all caught up"
          message={formatSummary(swipes.filter(({ direction }) => direction === 'right').length)}
          action={{ label: 'Back to News', onPress: onClose }}
        >
          {lastSwipe && (
            <TextLink label="Undo last swipe" icon="arrow-undo" onPress={() => onUndo(lastSwipe)} />
          )}
        </EmptyState>
      )}
    </ContentScrollView>
  );
}
