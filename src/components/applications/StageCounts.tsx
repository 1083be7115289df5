import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { Application, ApplicationStage } from '../../services/api/types';
import { radii, spacing, tones } from '../../theme';
import { APPLICATION_STAGES } from '../jobs/applicationStages';
import { Card, Text, Touchable } from '../ui';
import { filterByStage, STAGE_ORDER } from './stageOrder';

interface StageCountsProps {
  applications: Application[];
  selectedStage: ApplicationStage | undefined;
  /** A press on the selected stage passes undefined. */
  onSelect: (stage: ApplicationStage | undefined) => void;
}

export function StageCounts({ applications, selectedStage, onSelect }: StageCountsProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card role="group" aria-label="Filter by stage" style={styles.card}>
      {STAGE_ORDER.map((stage) => {
        const { label, tone } = APPLICATION_STAGES[stage];
        const { foreground, background } = tones[tone];
        const count = filterByStage(applications, stage).length;
        const isSelected = stage === selectedStage;
        return (
          <Touchable
            key={stage}
            role="checkbox"
            aria-label={`${label}: ${count}`}
            aria-checked={isSelected}
            style={[
              styles.stage,
              isNarrow && styles.halfWidth,
              isSelected && { backgroundColor: colors[background] },
            ]}
            onPress={() => onSelect(isSelected ? undefined : stage)}
          >
            <Text variant="heading" color={count > 0 ? foreground : 'textSecondary'}>
              {count}
            </Text>
            <Text variant="badge" color={isSelected ? foreground : 'textSecondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 60,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  halfWidth: { minWidth: '40%' },
});
