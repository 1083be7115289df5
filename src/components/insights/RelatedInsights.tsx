import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InsightKey } from '../../services/api/types';
import { useListRelatedInsightsQuery } from '../../store/api/insightEndpoints';
import { getInsightKey } from '../../store/sync/applyChange';
import { spacing } from '../../theme';
import { SectionHeading } from '../ui';
import { InsightRow } from './InsightRow';

/** An optional last section, so it is absent while it loads and after a failure. */
export const RelatedInsights = memo(function RelatedInsights({
  itemType,
  itemId,
}: InsightKey): ReactElement | null {
  const { currentData: insights } = useListRelatedInsightsQuery({ itemType, itemId });

  if (!insights?.length) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Related" />
      {insights.map((insight) => (
        <InsightRow key={getInsightKey(insight)} insight={insight} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
