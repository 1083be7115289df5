import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

interface OnboardingSteps {
  stepIndex: number;
  goToNextStep: () => void;
  goToPreviousStep: () => void;
}

/** Tracks the current step. After the first step, Android's back button goes to the previous one. */
export function useOnboardingSteps(): OnboardingSteps {
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (stepIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return {
    stepIndex,
    goToNextStep: () => setStepIndex(stepIndex + 1),
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
