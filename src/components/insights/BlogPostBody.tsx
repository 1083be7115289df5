import type { ReactElement } from 'react';

import { hasQueryFailed, type QueryState } from '../../hooks/queryState';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { BlogPost } from '../../services/api/types';
import { Banner, MarkdownBody, RetryBanner, SkeletonGroup } from '../ui';
import { ParagraphSkeleton } from './ParagraphSkeleton';

/** Failures are banners, because a full-size error state would not fit below the cover and title. */
export function BlogPostBody({ query }: { query: QueryState<BlogPost> }): ReactElement {
  const isOnline = useIsOnline();

  if (query.data) return <MarkdownBody source={query.data.body} variant="reader" />;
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
