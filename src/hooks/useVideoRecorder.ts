import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { API_LIMITS } from '../services/api/limits.generated';
import type { CameraHandle } from '../services/camera';
import { showToast } from '../services/toast';
import { useAppDispatch } from '../store/hooks';
import { saveRecording } from '../store/video-cv/recordingThunks';
import { useIsAppFocused } from './useIsAppFocused';

export const { minimum: MIN_RECORDING_SEC, maximum: MAX_RECORDING_SEC } = API_LIMITS.VideoCvInput.durationSec;
export const LEAD_IN_SEC = 3;
const TICK_INTERVAL_MS = 250;

export type RecorderPhase = 'idle' | 'leadIn' | 'recording';

export interface RecordingResult {
  wasInterrupted: boolean;
}

interface StopRequest extends RecordingResult {
  timeMs: number;
}

interface VideoRecorder {
  phase: RecorderPhase;
  /** The time since `phase` began. */
  elapsedSec: number;
  startLeadIn: () => void;
  /** Cancels the lead-in, or ends the recording and keeps it. */
  stopRecorder: () => void;
}

/** Runs the lead-in and the time limit. Calls `onRecorded` once the recording is in the store. */
export function useVideoRecorder(
  cameraRef: RefObject<CameraHandle | null>,
  onRecorded: (result: RecordingResult) => void,
): VideoRecorder {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useIsAppFocused();
  const [phase, setPhase] = useState<RecorderPhase>('idle');
  const [elapsedSec, setElapsedSec] = useState(0);
  const stopRequestRef = useRef<StopRequest>(undefined);

  function enterPhase(nextPhase: RecorderPhase): void {
    setPhase(nextPhase);
    setElapsedSec(0);
  }

  async function recordVideo(camera: CameraHandle): Promise<void> {
    const startTimeMs = Date.now();
    enterPhase('recording');
    try {
      const temporaryUri = await camera.recordVideo(MAX_RECORDING_SEC);
      // A suspended app receives the file only when it resumes, so the stop request's time comes first.
      const stopRequest = stopRequestRef.current;
      const measuredSec = Math.round(((stopRequest?.timeMs ?? Date.now()) - startTimeMs) / 1000);
      const durationSec = Math.min(Math.max(measuredSec, MIN_RECORDING_SEC), MAX_RECORDING_SEC);
      await dispatch(saveRecording(temporaryUri, durationSec));
      haptics.playImpact();
      onRecorded({ wasInterrupted: stopRequest?.wasInterrupted ?? durationSec < MAX_RECORDING_SEC });
    } catch {
      showToast('We couldn’t save that recording. Check that your phone has free space, then try again.');
    }
    stopRequestRef.current = undefined;
    enterPhase('idle');
  }

  function stopRecorder(result: RecordingResult): void {
    if (phase === 'leadIn') enterPhase('idle');
    if (phase !== 'recording') return;
    // The first request stands: a resumed app runs the expired time limit before it receives the file.
    stopRequestRef.current ??= { ...result, timeMs: Date.now() };
    cameraRef.current?.stopRecording();
  }

  const handlePhaseTimeout = useEffectEvent(() => {
    if (phase === 'leadIn' && cameraRef.current) {
      void recordVideo(cameraRef.current);
    } else {
      stopRecorder({ wasInterrupted: false });
    }
  });
  useEffect(() => {
    if (phase === 'idle') return;
    const startTimeMs = Date.now();
    const durationSec = phase === 'leadIn' ? LEAD_IN_SEC : MAX_RECORDING_SEC;
    const interval = setInterval(() => setElapsedSec((Date.now() - startTimeMs) / 1000), TICK_INTERVAL_MS);
    const timeout = setTimeout(() => {
      clearInterval(interval);
      handlePhaseTimeout();
    }, durationSec * 1000);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [phase]);

  const handleInterruption = useEffectEvent(() => stopRecorder({ wasInterrupted: true }));
  useEffect(() => {
    // The cleanup runs when the recorder stops being visible.
    if (isScreenFocused && isAppFocused) return () => handleInterruption();
  }, [isScreenFocused, isAppFocused]);

  return {
    phase,
    elapsedSec,
    startLeadIn() {
      haptics.playImpact();
      enterPhase('leadIn');
    },
    stopRecorder: () => stopRecorder({ wasInterrupted: false }),
  };
}
