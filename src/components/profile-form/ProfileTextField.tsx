import type { ReactElement } from 'react';
import { Controller, type ValidateResult } from 'react-hook-form';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { TextField, type TextFieldProps } from '../ui';

interface ProfileTextFieldProps extends ProfileFieldProps, Omit<TextFieldProps, 'value'> {
  name: 'displayName' | 'university' | 'graduationYear';
  validate: (text: string) => ValidateResult;
}

export function ProfileTextField({
  control,
  name,
  validate,
  ...textFieldProps
}: ProfileTextFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          autoCorrect={false}
          enterKeyHint="done"
          value={value}
          errorMessage={fieldState.error?.message}
          onChangeText={onChange}
          onBlur={onBlur}
          {...textFieldProps}
        />
      )}
    />
  );
}
