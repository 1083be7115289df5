import type { ReactElement } from 'react';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { SUGGESTIONS_BOTTOM_OFFSET } from '../locations/LocationSuggestionList';
import { AboutFields } from '../profile-form/AboutFields';
import { CompactStatusField } from '../profile-form/CompactStatusField';
import { ProfileLocationField } from '../profile-form/ProfileLocationField';
import { RecruiterVisibilityField } from '../profile-form/RecruiterVisibilityField';
import { StatusField } from '../profile-form/StatusField';
import { TopicsField } from '../profile-form/TopicsField';
import { OnboardingStep } from './OnboardingStep';

function AboutStep({ control }: ProfileFieldProps): ReactElement {
  return (
    <OnboardingStep title="Tell us about you" subtitle="We’ll match jobs and advice to your stage.">
      <AboutFields control={control} />
    </OnboardingStep>
  );
}

function StatusStep({ control }: ProfileFieldProps): ReactElement {
  // The recruiter switch is initially on, so it must be visible without scrolling.
  const isCompact = useIsCompactLayout();

  return (
    <OnboardingStep title="Looking for a job?" subtitle="You can change this at any time.">
      {isCompact ? <CompactStatusField control={control} /> : <StatusField control={control} />}
      <RecruiterVisibilityField control={control} />
    </OnboardingStep>
  );
}

function InterestsStep({ control }: ProfileFieldProps): ReactElement {
  return (
    <OnboardingStep title="What are you into?" bottomOffset={SUGGESTIONS_BOTTOM_OFFSET}>
      <TopicsField control={control} hasInlineError={false} />
      <ProfileLocationField control={control} />
    </OnboardingStep>
  );
}

export const ONBOARDING_STEPS = [AboutStep, StatusStep, InterestsStep];
