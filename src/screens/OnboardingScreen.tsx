import type { ReactElement } from 'react';
import { FinishActions } from '../components/onboarding/FinishActions';
import { OnboardingHeader } from '../components/onboarding/OnboardingHeader';
import { ONBOARDING_STEPS } from '../components/onboarding/steps';
import { Button, Screen } from '../components/ui';
import { useOnboardingSteps } from '../hooks/useOnboardingSteps';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSignOut } from '../hooks/useSession';

export function OnboardingScreen(): ReactElement {
  const profileForm = useProfileForm();
  const { stepIndex, goToNextStep, goToPreviousStep } = useOnboardingSteps();
  const signOut = useSignOut();

  const { control, handleSubmit } = profileForm.form;
  const CurrentStep = ONBOARDING_STEPS[stepIndex];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
  // handleSubmit validates only mounted fields, which are those of the current step.
  const continueButton = <Button label="Continue" onPress={() => handleSubmit(goToNextStep)()} />;

  return (
    <Screen actions={isLastStep ? <FinishActions {...profileForm} /> : continueButton}>
      <OnboardingHeader
        stepIndex={stepIndex}
        stepCount={ONBOARDING_STEPS.length}
        onBack={goToPreviousStep}
        onSignOut={signOut}
      />
      <CurrentStep control={control} />
    </Screen>
  );
}
