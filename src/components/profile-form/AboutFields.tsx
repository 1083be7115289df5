import type { ReactElement } from 'react';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { ProfileTextField } from './ProfileTextField';
import { validateDisplayName, validateGraduationYear, validateUniversity } from './profileValidation';
import { StudyLevelField } from './StudyLevelField';

export function AboutFields({ control }: ProfileFieldProps): ReactElement {
  return (
    <>
      <ProfileTextField
        control={control}
        name="displayName"
        validate={validateDisplayName}
        label="Name"
        placeholder="Your full name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <StudyLevelField control={control} />
      <ProfileTextField
        control={control}
        name="university"
        validate={validateUniversity}
        label="University (optional)"
        placeholder="Where you study or studied"
        icon="school-outline"
        autoCapitalize="words"
      />
      <ProfileTextField
        control={control}
        name="graduationYear"
        validate={validateGraduationYear}
        label="Graduation year"
        placeholder={`For example, ${new Date().getFullYear() + 1}`}
        icon="calendar-outline"
        inputMode="numeric"
      />
    </>
  );
}
