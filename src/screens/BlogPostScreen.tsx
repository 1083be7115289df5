import type { ReactElement } from 'react';

import { BlogPostBody } from '../components/insights/BlogPostBody';
import { Byline, BYLINE_IMAGE_SIZE } from '../components/insights/Byline';
import { InsightDetailLayout } from '../components/insights/InsightDetailLayout';
import { Reader } from '../components/insights/Reader';
import { QueryNotice } from '../components/query';
import { Avatar } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';
import { useGetBlogPostQuery } from '../store/api/insightEndpoints';
import { formatCalendarDate } from '../utils/dateFormatting';
import { formatBlogCategory, formatInsightDuration } from '../utils/insightFormatting';

export function BlogPostScreen({ route }: RootScreenProps<'BlogPost'>): ReactElement {
  const { blogPostId, summary, gradient } = route.params;
  const postQuery = useGetBlogPostQuery(blogPostId);
  const insightKey = { itemType: 'blog', itemId: blogPostId } as const;
  const item = postQuery.currentData ?? summary;

  return (
    <InsightDetailLayout
      insightKey={insightKey}
      query={{ ...postQuery, data: item && { ...insightKey, item } }}
    >
      {(insight) => (
        <Reader
          insight={insight}
          gradient={gradient}
          overline={formatBlogCategory(insight.item.category)}
          notice={
            insight.item.body !== undefined && <QueryNotice query={postQuery} contentName="this post" />
          }
          byline={
            <Byline
              image={<Avatar name={insight.item.authorName} size={BYLINE_IMAGE_SIZE} />}
              name={insight.item.authorName}
              detail={`${formatCalendarDate(insight.item.publishedAt)} · ${formatInsightDuration(insight)}`}
            />
          }
        >
          <BlogPostBody query={{ ...postQuery, data: insight.item.body }} />
        </Reader>
      )}
    </InsightDetailLayout>
  );
}
