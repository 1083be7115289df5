import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLocationSuggestions } from '../../hooks/useLocationSuggestions';
import { API_LIMITS } from '../../services/api/limits.generated';
import type { LocationSuggestion, ProfileLocation } from '../../services/api/types';
import { spacing } from '../../theme';
import { Icon, TextField, type TextFieldProps } from '../ui';
import { LocationSuggestionList } from './LocationSuggestionList';

interface LocationFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: ProfileLocation;
  /** Receives typed text without coordinates, and a selected suggestion with them. */
  onChange: (location: ProfileLocation) => void;
}

export function LocationField({ value, onChange, ...textFieldProps }: LocationFieldProps): ReactElement {
  const [lastEdit, setLastEdit] = useState<{ source: 'keyboard' | 'suggestion'; label: string }>();
  // A value that the parent has set has no source.
  const source = lastEdit?.label === value.label ? lastEdit.source : undefined;
  const suggestions = useLocationSuggestions(source === 'keyboard' ? value.label : '');
  const isResolved = source === 'suggestion' || typeof value.lat === 'number';

  function changeText(label: string): void {
    setLastEdit({ source: 'keyboard', label });
    onChange({ label });
  }

  function selectSuggestion({ label, lat, lng }: LocationSuggestion): void {
    setLastEdit({ source: 'suggestion', label });
    onChange({ label, lat, lng });
    Keyboard.dismiss();
  }

  return (
    <View style={styles.field}>
      <TextField
        icon="location-outline"
        placeholder="City or country"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={API_LIMITS.ProfileLocation.label.maxLength}
        accessory={isResolved && <Icon name="checkmark-circle" color="success" />}
        value={value.label}
        onChangeText={changeText}
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <LocationSuggestionList suggestions={suggestions} onSelect={selectSuggestion} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
