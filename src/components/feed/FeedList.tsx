import type { ReactElement } from 'react';

import { usePagedList } from '../../hooks/usePagedList';
import { useSetting } from '../../hooks/useSetting';
import { useListFeedInfiniteQuery } from '../../store/api/deckEndpoints';
import { JobCardSkeleton } from '../jobs/JobCardSkeleton';
import { QueryList } from '../query';
import { EmptyState } from '../ui';
import { FeedRow } from './FeedRow';

export function FeedList(): ReactElement {
  const [isNearMeEnabled, setIsNearMeEnabled] = useSetting('isNearMeEnabled');
  const feedQuery = usePagedList(useListFeedInfiniteQuery({ nearMe: isNearMeEnabled }));

  return (
    <QueryList
      testID="feed-list"
      query={feedQuery}
      contentName="your feed"
      skeleton={<JobCardSkeleton />}
      emptyState={
        isNearMeEnabled ? (
          <EmptyState
            icon="location"
            title="Nothing near you yet"
            message="New jobs arrive every day, and there may be more further away."
            action={{ label: 'Show all locations', onPress: () => setIsNearMeEnabled(false) }}
          />
        ) : (
          <EmptyState
            icon="newspaper"
            title="Nothing in your feed yet"
            message="New jobs, interviews and articles appear here as they’re published."
            action={{ label: 'Refresh', isSubmitting: feedQuery.isFetching, onPress: feedQuery.refetch }}
          />
        )
      }
      scrollResetKey={String(isNearMeEnabled)}
      keyExtractor={({ itemType, itemId }) => `${itemType}:${itemId}`}
      renderItem={(feedItem) => <FeedRow content={feedItem} reason={feedItem.reason} />}
    />
  );
}
