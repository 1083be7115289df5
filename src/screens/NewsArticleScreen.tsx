import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { Byline, BYLINE_IMAGE_SIZE } from '../components/insights/Byline';
import { InsightDetailLayout } from '../components/insights/InsightDetailLayout';
import { Reader } from '../components/insights/Reader';
import { QueryNotice } from '../components/query';
import { Button, CompanyLogo, Text } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';
import { showToast } from '../services/toast';
import { useGetNewsArticleQuery } from '../store/api/insightEndpoints';
import { formatCalendarDate } from '../utils/dateFormatting';
import { isWebUrl } from '../utils/isWebUrl';

function openSource(sourceUrl: string): void {
  // Android rejects when the device has no browser.
  openBrowserAsync(sourceUrl).catch(() => showToast('We couldn’t open this article in a browser.'));
}

export function NewsArticleScreen({ route }: RootScreenProps<'NewsArticle'>): ReactElement {
  const { newsArticleId, summary } = route.params;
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
          <Button label="Open at source" icon="open-outline" onPress={() => openSource(item.sourceUrl)} />
        )
      }
    >
      {(insight) => (
        <Reader
          insight={insight}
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
