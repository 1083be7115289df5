import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFontScale } from '../../hooks/useFontScale';
import type { ApplicationStage } from '../../services/api/types';
import { radii, sizes, spacing, tones } from '../../theme';
import { APPLICATION_STAGES } from '../jobs/applicationStages';
import { Icon, Text, Touchable } from '../ui';
import { STAGE_ORDER } from './stageOrder';

/** Gives two columns on every phone, and one with enlarged text. */
const MIN_OPTION_WIDTH = 132;

interface StagePickerProps {
  value: ApplicationStage;
  onChange: (stage: ApplicationStage) => void;
}

export function StagePicker({ value, onChange }: StagePickerProps): ReactElement {
  const { colors } = useTheme();
  const flexBasis = MIN_OPTION_WIDTH * useFontScale();

  return (
    <View role="radiogroup" aria-label="Stage" style={styles.options}>
      {STAGE_ORDER.map((stage) => {
        const { label, icon, tone } = APPLICATION_STAGES[stage];
        const { foreground, background } = tones[tone];
        const isSelected = stage === value;
        return (
          <Touchable
            key={stage}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[
              styles.option,
              { flexBasis, borderColor: colors.divider },
              isSelected && { borderColor: colors[foreground], backgroundColor: colors[background] },
            ]}
            onPress={() => onChange(stage)}
          >
            <Icon isInline name={icon} size={18} color={foreground} />
            <Text variant="bodyStrong" color={isSelected ? foreground : 'textPrimary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
