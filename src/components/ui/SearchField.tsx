import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'icon' | 'accessory'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      accessory={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
