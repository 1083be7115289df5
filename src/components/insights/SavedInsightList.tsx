import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSavedInsights } from '../../hooks/useSavedInsights';
import { getInsightKey } from '../../store/sync/applyChange';
import { QueryList } from '../query';
import { EmptyState } from '../ui';
import { InsightRowSkeleton } from './InsightRowSkeleton';
import { SavedInsightRow } from './SavedInsightRow';

export function SavedInsightList(): ReactElement {
  const navigation = useRootNavigation();
  const savedInsightsQuery = useSavedInsights();

  return (
    <QueryList
      testID="saved-insight-list"
      query={savedInsightsQuery}
      contentName="your saved insights"
      skeleton={<InsightRowSkeleton />}
      emptyState={
        <EmptyState
          icon="play"
          secondaryIcon="heart"
          title="Keep good advice here"
          message="Swipe right on an interview, post or article, or tap its heart."
          action={{
            label: 'Browse insights',
            onPress: () => navigation.navigate('Tabs', { screen: 'Insights' }),
          }}
        />
      }
      keyExtractor={getInsightKey}
      renderItem={(insight) => <SavedInsightRow insight={insight} />}
    />
  );
}
