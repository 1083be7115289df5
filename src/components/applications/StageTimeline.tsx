import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { StageChange } from '../../services/api/types';
import { radii, spacing, tones } from '../../theme';
import { formatCalendarDate } from '../../utils/dateFormatting';
import { APPLICATION_STAGES } from '../jobs/applicationStages';
import { Text } from '../ui';

/** The date of each change, oldest first, with the current stage emphasised. */
export function StageTimeline({ stageChanges }: { stageChanges: StageChange[] }): ReactElement {
  const { colors } = useTheme();
  const connectorColor = { backgroundColor: colors.divider };

  return (
    <View>
      {stageChanges.map(({ stage, changedAt }, index) => {
        const { label, tone } = APPLICATION_STAGES[stage];
        const isCurrent = index === stageChanges.length - 1;
        const dotColor = colors[isCurrent ? tones[tone].foreground : 'controlOutline'];
        return (
          <View key={index} accessible style={styles.change}>
            <View style={styles.track}>
              <View style={[styles.connector, index > 0 && connectorColor]} />
              <View
                style={[styles.dot, { borderColor: dotColor }, isCurrent && { backgroundColor: dotColor }]}
              />
              <View style={[styles.connector, !isCurrent && connectorColor]} />
            </View>
            <View style={styles.text}>
              <Text
                variant={isCurrent ? 'captionStrong' : 'caption'}
                color={isCurrent ? tones[tone].foreground : 'textSecondary'}
              >
                {label}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatCalendarDate(changedAt)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  dot: { width: 10, height: 10, borderRadius: radii.full, borderWidth: 2 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
