import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../context/ThemeContext';
import { MAX_RECORDING_SEC, MIN_RECORDING_SEC, type RecorderPhase } from '../../hooks/useVideoRecorder';
import { ProgressRing, Touchable } from '../ui';

const RING_SIZE = 88;
const SHAPE_SIZE = 66;
const LABELS: Record<RecorderPhase, string> = {
  idle: 'Start recording',
  leadIn: 'Cancel countdown',
  recording: 'Stop recording',
};

interface RecordButtonProps {
  phase: RecorderPhase;
  recordedSec: number;
  isCameraReady: boolean;
  onPress: () => void;
}

export function RecordButton({
  phase,
  recordedSec,
  isCameraReady,
  onPress,
}: RecordButtonProps): ReactElement {
  const styles = useStyles();
  const isIdle = phase === 'idle';
  // Android fails a recording that is stopped before its first frames are written.
  const isTooShort = phase === 'recording' && recordedSec < MIN_RECORDING_SEC;
  const shapeStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isIdle ? SHAPE_SIZE / 2 : SHAPE_SIZE / 4),
    transform: [{ scale: withTiming(isIdle ? 1 : 0.5) }],
  }));

  return (
    <Touchable
      aria-label={LABELS[phase]}
      disabled={!isCameraReady || isTooShort}
      style={!isCameraReady && styles.unavailable}
      onPress={() => onPress()}
    >
      <View aria-hidden>
        <ProgressRing
          label="Recorded time"
          value={recordedSec}
          maximum={MAX_RECORDING_SEC}
          size={RING_SIZE}
          thickness={6}
          color="recording"
          trackColor={isIdle ? 'onMedia' : 'onMediaTint'}
        >
          <Animated.View style={[styles.shape, shapeStyle]} />
        </ProgressRing>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shape: { width: SHAPE_SIZE, height: SHAPE_SIZE, backgroundColor: colors.recording },
  unavailable: { opacity: 0.4 },
}));
