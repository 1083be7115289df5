import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';

import { Screen } from '../components/ui';
import { CameraStep } from '../components/video-cv/CameraStep';
import { DarkScreenScope } from '../components/video-cv/DarkScreenScope';
import { ReviewStep } from '../components/video-cv/ReviewStep';
import type { RootScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { discardRecording } from '../store/video-cv/recordingThunks';
import { selectVideoUpload } from '../store/video-cv/uploadSlice';

type Step = { name: 'camera' } | { name: 'review'; wasInterrupted: boolean };

export function VideoCvRecorderScreen({ navigation }: RootScreenProps<'VideoCvRecorder'>): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const upload = useAppSelector(selectVideoUpload);
  const [step, setStep] = useState<Step>(
    upload ? { name: 'review', wasInterrupted: false } : { name: 'camera' },
  );
  const isReviewFinished =
    step.name === 'review' && (upload === null || upload.state.status === 'processing');
  // Without the option, releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isReviewFinished && isFocused) navigation.popTo('Tabs', { screen: 'Profile' });
  }, [isReviewFinished, isFocused, navigation]);

  function startRetake(): void {
    setStep({ name: 'camera' });
    dispatch(discardRecording());
  }

  function renderStep(): ReactElement {
    if (step.name === 'camera') {
      return (
        <CameraStep
          onRecorded={(result) => setStep({ name: 'review', ...result })}
          onClose={navigation.goBack}
        />
      );
    }
    if (upload === null) return <Screen />;
    return (
      <ReviewStep
        upload={upload}
        wasInterrupted={step.wasInterrupted}
        onRetake={startRetake}
        onClose={navigation.goBack}
      />
    );
  }

  return <DarkScreenScope>{renderStep()}</DarkScreenScope>;
}
