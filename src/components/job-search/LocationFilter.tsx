import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../hooks/useProfile';
import type { ProfileLocation } from '../../services/api/types';
import { spacing } from '../../theme';
import { LocationField } from '../locations/LocationField';
import { Chip, ChipGroup } from '../ui';
import { getLocationName } from './jobFilters';

const REMOTE_LOCATION = 'Remote';

interface LocationFilterProps {
  label: string;
  value: string | undefined;
  onChangeText: (location: string) => void;
  /** Receives a suggestion, a shortcut or submitted text. */
  onSelect: (location: string) => void;
}

/** A location field with suggestions, and shortcuts to the profile's location and to remote jobs. */
export function LocationFilter({
  label,
  value = '',
  onChangeText,
  onSelect,
}: LocationFilterProps): ReactElement {
  const { data: profile } = useProfile();
  const shortcuts = new Set([profile?.location.label ?? REMOTE_LOCATION, REMOTE_LOCATION]);

  function changeLocation(location: ProfileLocation): void {
    const isSuggestion = location.lat !== undefined;
    if (isSuggestion) onSelect(location.label);
    else onChangeText(location.label);
  }

  return (
    <View style={styles.filter}>
      <LocationField
        label={label}
        placeholder="Anywhere"
        value={{ label: value }}
        onChange={changeLocation}
        onSubmitEditing={() => onSelect(value)}
      />
      {value === '' && (
        <ChipGroup label="Suggested locations">
          {[...shortcuts].map((location) => (
            <Chip
              key={location}
              label={getLocationName(location)}
              icon={location === REMOTE_LOCATION ? 'laptop-outline' : 'navigate-outline'}
              onPress={() => onSelect(location)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: spacing.sm },
});
