import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { type RecordingResult, useVideoRecorder } from '../../hooks/useVideoRecorder';
import type { CameraFacing, CameraHandle } from '../../services/camera';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../ui';
import { LeadInCountdown } from './LeadInCountdown';
import { PromptCard } from './PromptCard';
import { PromptSheet } from './PromptSheet';
import { RecordButton } from './RecordButton';
import { RecordingTimer } from './RecordingTimer';

interface ViewfinderProps {
  onRecorded: (result: RecordingResult) => void;
  onCameraError: () => void;
  onClose: () => void;
}

export function Viewfinder({ onRecorded, onCameraError, onClose }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const controlsPadding = useIsCompactLayout() ? spacing.md : spacing.xxl;
  const isFocused = useIsFocused();
  const { camera } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isPromptSheetVisible, setIsPromptSheetVisible] = useState(false);
  const { phase, elapsedSec, startLeadIn, stopRecorder } = useVideoRecorder(cameraRef, onRecorded);
  const isIdle = phase === 'idle';
  const isRecording = phase === 'recording';
  const recordedSec = isRecording ? elapsedSec : 0;
  const sideButtonProps = {
    variant: 'overlay',
    size: 48,
    disabled: !isIdle,
    style: styles.sideButton,
  } as const;

  // Leaving would lose the recording, so Close and Back open its preview instead.
  usePreventRemove(isRecording, stopRecorder);

  return (
    <View style={styles.screen}>
      <View style={styles.camera}>
        {(isFocused || isRecording) && (
          <camera.Preview
            ref={cameraRef}
            facing={facing}
            onReady={() => setIsCameraReady(true)}
            onError={onCameraError}
          />
        )}
        <View style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}>
          <View style={styles.header}>
            <IconButton icon="close" label="Close" variant="overlay" onPress={() => onClose()} />
            <RecordingTimer isRecording={isRecording} recordedSec={recordedSec} />
            <View style={styles.headerSpacer} />
          </View>
          <PromptCard isRecording={isRecording} recordedSec={recordedSec} />
          {phase === 'leadIn' && <LeadInCountdown elapsedSec={elapsedSec} />}
        </View>
      </View>
      <View
        style={[
          styles.controls,
          { paddingTop: controlsPadding, paddingBottom: controlsPadding + insets.bottom },
        ]}
      >
        <IconButton
          {...sideButtonProps}
          icon="reader-outline"
          label="Prompts and script"
          onPress={() => setIsPromptSheetVisible(true)}
        />
        <RecordButton
          phase={phase}
          recordedSec={recordedSec}
          isCameraReady={isCameraReady}
          onPress={isIdle ? startLeadIn : stopRecorder}
        />
        <IconButton
          {...sideButtonProps}
          icon="camera-reverse-outline"
          label="Flip camera"
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </View>
      <PromptSheet isVisible={isPromptSheetVisible} onClose={() => setIsPromptSheetVisible(false)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  camera: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  headerSpacer: { width: sizes.touchTarget },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  sideButton: { backgroundColor: colors.onMediaTint },
}));
