import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';

import { useCameraPermissions } from '../../hooks/useCameraPermissions';
import type { RecordingResult } from '../../hooks/useVideoRecorder';
import type { CameraPermissions } from '../../services/camera';
import { BackHeader, ContentScrollView, EmptyState, Screen } from '../ui';
import { Viewfinder } from './Viewfinder';

interface CameraStepProps {
  onRecorded: (result: RecordingResult) => void;
  onClose: () => void;
}

function formatDeniedDevices({ isCameraGranted, isMicrophoneGranted }: CameraPermissions): string {
  if (isCameraGranted) return 'microphone';
  return isMicrophoneGranted ? 'camera' : 'camera and microphone';
}

/** The viewfinder, or the reason why it is unavailable. */
export function CameraStep({ onRecorded, onClose }: CameraStepProps): ReactElement {
  const permissions = useCameraPermissions();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isGranted = permissions?.isCameraGranted && permissions.isMicrophoneGranted;

  if (isGranted && !hasCameraFailed) {
    return (
      <Viewfinder onRecorded={onRecorded} onCameraError={() => setHasCameraFailed(true)} onClose={onClose} />
    );
  }

  return (
    <Screen>
      <BackHeader title="Video CV" variant="close" onBack={onClose} />
      <ContentScrollView>
        {permissions && !isGranted && (
          <EmptyState
            icon={permissions.isCameraGranted ? 'mic-off' : 'videocam-off'}
            secondaryIcon="lock-closed"
            tone="video"
            title={`Allow ${formatDeniedDevices(permissions)} access`}
            message="GradDeck needs your camera and microphone to record your video CV. It stays on your phone until you upload it."
            action={{ label: 'Open settings', onPress: () => void openSettings() }}
          />
        )}
        {isGranted && (
          <EmptyState
            icon="videocam"
            secondaryIcon="alert"
            tone="danger"
            title="We couldn’t start the camera"
            message="Another app may be using it. Close that app, then try again."
            action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
          />
        )}
      </ContentScrollView>
    </Screen>
  );
}
