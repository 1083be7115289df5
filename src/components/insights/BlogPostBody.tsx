import type { ReactElement } from 'react';

import { hasQueryFailed, type QueryState } from '../../hooks/queryState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner, MarkdownBody, RetryBanner, SkeletonGroup } from '../ui';
import { ParagraphSkeleton } from './ParagraphSkeleton';

/** Failures are banners, because a full-size error state would not fit below the cover and title. */
export function BlogPostBody({ query }: { query: QueryState<string> }): ReactElement {
  const isOnline = useIsOnline();

  if (query.data !== undefined) return <MarkdownBody source={query.data} variant="reader" />;
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="You're offline. This post will load when you reconnect."
      />
    );
  }
  if (hasQueryFailed(query)) {
    return <RetryBanner message="We couldn’t load this post" onRetry={() => query.refetch()} />;
  }
  return (
    <SkeletonGroup label="Loading the post">
      <ParagraphSkeleton />
      <ParagraphSkeleton />
    </SkeletonGroup>
  );
}
