import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { MenuGroup, SwitchRow } from '../ui';
import { RECRUITER_VISIBILITY } from './profileOptions';

export function RecruiterVisibilityField({ control }: ProfileFieldProps): ReactElement {
  const { field } = useController({ control, name: 'isVisibleToRecruiters' });

  return (
    <MenuGroup>
      <SwitchRow {...RECRUITER_VISIBILITY} value={field.value} onValueChange={field.onChange} />
    </MenuGroup>
  );
}
