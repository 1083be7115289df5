import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { spacing } from '../../theme';
import { Chip, ChipGroup, Text } from '../ui';
import { STUDY_LEVEL_LABELS } from './profileOptions';

export function StudyLevelField({ control }: ProfileFieldProps): ReactElement {
  const { field } = useController({ control, name: 'studyLevel' });

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">Study level</Text>
      <ChipGroup role="radiogroup" label="Study level">
        {Object.entries(STUDY_LEVEL_LABELS).map(([studyLevel, label]) => (
          <Chip
            key={studyLevel}
            role="radio"
            label={label}
            isSelected={studyLevel === field.value}
            onPress={() => field.onChange(studyLevel)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
