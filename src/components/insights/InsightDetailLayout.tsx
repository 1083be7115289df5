import type { ReactElement, ReactNode } from 'react';

import type { QueryState } from '../../hooks/queryState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { isNotFoundError } from '../../services/api/apiError';
import type { InsightItem, InsightKey } from '../../services/api/types';
import { QueryView } from '../query';
import { BackHeader, Screen } from '../ui';
import { InsightDetailSkeleton } from './InsightDetailSkeleton';
import { SaveInsightButton } from './SaveInsightButton';
import { INSIGHT_NOUNS, WithdrawnInsightState } from './WithdrawnInsightState';

interface InsightDetailLayoutProps<Insight> {
  insightKey: InsightKey;
  /** Its data is the loaded item or else the list's summary. */
  query: QueryState<Insight>;
  /** Buttons for the fixed bar at the bottom. */
  actions?: ReactNode;
  /** Positions its own `QueryNotice`. */
  children: (insight: Insight) => ReactNode;
}

/** The frame of the player and the readers: Back, Save, and the loading, failed and withdrawn states. */
export function InsightDetailLayout<Insight extends InsightItem>({
  insightKey,
  query,
  actions,
  children,
}: InsightDetailLayoutProps<Insight>): ReactElement {
  const navigation = useRootNavigation();
  const isAvailable = !isNotFoundError(query.error);
  const noun = INSIGHT_NOUNS[insightKey.itemType];

  return (
    <Screen actions={isAvailable && actions}>
      <BackHeader
        accessory={isAvailable && query.data && <SaveInsightButton insight={query.data} />}
        onBack={navigation.goBack}
      />
      <QueryView
        query={query}
        contentName={`this ${noun}`}
        hasNotice={false}
        skeleton={<InsightDetailSkeleton label={`Loading the ${noun}`} />}
        notFoundState={<WithdrawnInsightState insightKey={insightKey} />}
      >
        {children}
      </QueryView>
    </Screen>
  );
}
