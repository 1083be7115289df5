import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { RadioCardGroup } from '../ui';
import { SEEKING_STATUSES } from './profileOptions';

export function StatusField({ control }: ProfileFieldProps): ReactElement {
  const { field } = useController({ control, name: 'seekingStatus' });

  return (
    <RadioCardGroup
      label="Job-seeking status"
      options={Object.values(SEEKING_STATUSES)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
