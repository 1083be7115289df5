import type { ReactElement } from 'react';

import { Byline, BYLINE_IMAGE_SIZE } from '../components/insights/Byline';
import { InsightDetailLayout } from '../components/insights/InsightDetailLayout';
import { Reader } from '../components/insights/Reader';
import { QueryNotice } from '../components/query';
import { Button, CompanyLogo, Text } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';
import { openWebPage } from '../services/openWebPage';
import { useGetNewsArticleQuery } from '../store/api/insightEndpoints';
import { formatCalendarDate } from '../utils/dateFormatting';
import { isWebUrl } from '../utils/isWebUrl';

export function NewsArticleScreen({ route }: RootScreenProps<'NewsArticle'>): ReactElement {
  const { newsArticleId, summary, gradient } = route.params;
  const articleQuery = useGetNewsArticleQuery(newsArticleId);
  const insightKey = { itemType: 'news', itemId: newsArticleId } as const;
  const item = articleQuery.currentData ?? summary;

  return (
    <InsightDetailLayout
      insightKey={insightKey}
      query={{ ...articleQuery, data: item && { ...insightKey, item } }}
      actions={
        item &&
        isWebUrl(item.sourceUrl) && (
          <Button label="Open at source" icon="open-outline" onPress={() => openWebPage(item.sourceUrl)} />
        )
      }
    >
      {(insight) => (
        <Reader
          insight={insight}
          gradient={gradient}
          overline="News"
          notice={<QueryNotice query={articleQuery} contentName="this article" />}
          byline={
            <Byline
              image={<CompanyLogo name={insight.item.sourceName} size={BYLINE_IMAGE_SIZE} />}
              name={insight.item.sourceName}
              detail={formatCalendarDate(insight.item.publishedAt)}
            />
          }
        >
          <Text variant="reader">
            {insight.item.summary || `Read the full story at ${insight.item.sourceName}.`}
          </Text>
        </Reader>
      )}
    </InsightDetailLayout>
  );
}
