import { memo, type ReactElement } from 'react';

import { useSavedInsightToggle } from '../../hooks/useSavedInsights';
import type { SavedInsight } from '../../services/api/types';
import { SwipeToRemove } from '../saved/SwipeToRemove';
import { InsightRow } from './InsightRow';

export const SavedInsightRow = memo(function SavedInsightRow({
  insight,
}: {
  insight: SavedInsight;
}): ReactElement {
  const { toggleSaved } = useSavedInsightToggle(insight);

  return (
    <SwipeToRemove testID={`saved-insight-drag-${insight.itemId}`} onRemove={toggleSaved}>
      <InsightRow insight={insight} isWithdrawn={insight.isWithdrawn} />
    </SwipeToRemove>
  );
});
