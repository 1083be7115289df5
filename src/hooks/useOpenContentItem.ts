import { useCallback } from 'react';

import type { ContentItem } from '../services/api/types';
import type { GradientName } from '../theme';
import { useRootNavigation } from './useRootNavigation';

interface OpenOptions {
  shouldAutoplay?: boolean;
  gradient?: GradientName;
}

type OpenContentItem = (content: ContentItem, options?: OpenOptions) => void;

/** Returns a function that opens an item's detail screen, which shows the list's summary at once. */
export function useOpenContentItem(): OpenContentItem {
  const navigation = useRootNavigation();

  return useCallback<OpenContentItem>(
    ({ itemType, itemId, item }, { shouldAutoplay, gradient } = {}) => {
      // The second press of a double tap arrives during the transition and would push the screen again.
      if (!navigation.isFocused()) return;

      switch (itemType) {
        case 'job':
          return navigation.push('JobDetail', { jobId: itemId, summary: item, gradient });
        case 'interview':
          return navigation.push('Interview', { interviewId: itemId, summary: item, shouldAutoplay });
        case 'blog':
          return navigation.push('BlogPost', { blogPostId: itemId, summary: item, gradient });
        case 'news':
          return navigation.push('NewsArticle', { newsArticleId: itemId, summary: item, gradient });
      }
    },
    [navigation],
  );
}
