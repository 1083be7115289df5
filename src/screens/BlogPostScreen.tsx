import type { ReactElement } from 'react';

import { Byline, BYLINE_IMAGE_SIZE } from '../components/insights/Byline';
import { InsightDetailLayout } from '../components/insights/InsightDetailLayout';
import { ParagraphSkeleton } from '../components/insights/ParagraphSkeleton';
import { Reader } from '../components/insights/Reader';
import { QueryNotice, QueryView } from '../components/query';
import { Avatar, MarkdownBody, SkeletonGroup } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';
import { useGetBlogPostQuery } from '../store/api/insightEndpoints';
import { formatCalendarDate } from '../utils/dateFormatting';
import { formatBlogCategory, formatInsightDuration } from '../utils/insightFormatting';

export function BlogPostScreen({ route }: RootScreenProps<'BlogPost'>): ReactElement {
  const { blogPostId, summary } = route.params;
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
          overline={formatBlogCategory(insight.item.category)}
          notice={postQuery.currentData && <QueryNotice query={postQuery} contentName="this post" />}
          byline={
            <Byline
              image={<Avatar name={insight.item.authorName} size={BYLINE_IMAGE_SIZE} />}
              name={insight.item.authorName}
              detail={`${formatCalendarDate(insight.item.publishedAt)} · ${formatInsightDuration(insight)}`}
            />
          }
        >
          <QueryView
            query={{ ...postQuery, data: postQuery.currentData }}
            contentName="this post"
            hasNotice={false}
            skeleton={
              <SkeletonGroup label="Loading the post">
                <ParagraphSkeleton />
                <ParagraphSkeleton />
              </SkeletonGroup>
            }
          >
            {({ body }) => <MarkdownBody source={body} variant="reader" />}
          </QueryView>
        </Reader>
      )}
    </InsightDetailLayout>
  );
}
