import { useCallback } from 'react';

import type { ContentItem } from '../services/api/types';
import { useRootNavigation } from './useRootNavigation';

type OpenContentItem = (content: ContentItem, interviewOptions?: { shouldAutoplay: boolean }) => void;

/** Returns a function that opens an item's detail screen, which shows the list's summary at once. */
export function useOpenContentItem(): OpenContentItem {
  const navigation = useRootNavigation();

  return useCallback<OpenContentItem>(
    ({ itemType, itemId, item }, interviewOptions) => {
      // The second press of a double tap arrives during the transition and would push the screen again.
      if (!navigation.isFocused()) return;

      switch (itemType) {
        case 'job':
          return navigation.push('JobDetail', { jobId: itemId, summary: item });
        case 'interview':
          return navigation.push('Interview', { interviewId: itemId, summary: item, ...interviewOptions });
        case 'blog':
          return navigation.push('BlogPost', { blogPostId: itemId, summary: item });
        case 'news':
          return navigation.push('NewsArticle', { newsArticleId: itemId, summary: item });
      }
    },
    [navigation],
  );
}
