import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  label: string;
  value: string;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text, so the form validates the length. */
  characterLimit?: number;
}

export function TextField({
  label,
  value,
  hint,
  errorMessage,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.header}>
        <Text aria-hidden variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={value.length > characterLimit ? 'danger' : 'textSecondary'}>
            {value.length}/{characterLimit}
          </Text>
        )}
      </View>
      <Input
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        value={value}
        isInvalid={errorMessage !== undefined}
        {...inputProps}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
});
