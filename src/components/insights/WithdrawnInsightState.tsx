import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { InsightKey, InsightType } from '../../services/api/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsInsightSaved } from '../../store/sync/selectors';
import { deleteSavedInsight } from '../../store/sync/syncThunks';
import { CONTENT_TYPES, ContentScrollView, EmptyState } from '../ui';

export const INSIGHT_NOUNS: Record<InsightType, string> = {
  interview: 'interview',
  blog: 'post',
  news: 'article',
};

export function WithdrawnInsightState({ insightKey }: { insightKey: InsightKey }): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector((state) => selectIsInsightSaved(state, insightKey));

  function removeFromSaved(): void {
    dispatch(deleteSavedInsight(insightKey));
    navigation.goBack();
  }

  return (
    <ContentScrollView>
      <EmptyState
        icon={CONTENT_TYPES[insightKey.itemType].icon}
        secondaryIcon="eye-off"
        title={`This ${INSIGHT_NOUNS[insightKey.itemType]} is no longer available`}
        message="It has been taken down, but there’s plenty more in Insights."
        action={
          isSaved
            ? { label: 'Remove from Saved', onPress: removeFromSaved }
            : { label: 'Go back', onPress: navigation.goBack }
        }
      />
    </ContentScrollView>
  );
}
