import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { Chip, ChipGroup } from '../ui';
import { SEEKING_STATUSES } from './profileOptions';

/** A StatusField as chips, without the descriptions. */
export function CompactStatusField({ control }: ProfileFieldProps): ReactElement {
  const { field } = useController({ control, name: 'seekingStatus' });

  return (
    <ChipGroup role="radiogroup" label="Job-seeking status">
      {Object.values(SEEKING_STATUSES).map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </ChipGroup>
  );
}
