import { useState } from 'react';

import type { InterviewSummary } from '../services/api/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  playbackProgressDeleted,
  playbackProgressSaved,
  selectResumePositionSec,
} from '../store/playbackProgressSlice';
import type { VideoProgress } from './useVideoPlayback';

interface InterviewProgress {
  /** 0 for an interview that is unwatched or finished. */
  resumePositionSec: number;
  /** The player's position, or else the saved one. It is undefined for an unwatched interview. */
  positionSec?: number;
  saveProgress: (progress: VideoProgress) => void;
}

export function useInterviewProgress(interview: InterviewSummary): InterviewProgress {
  const dispatch = useAppDispatch();
  const resumePositionSec = useAppSelector((state) => selectResumePositionSec(state, interview.id));
  const [playerPositionSec, setPlayerPositionSec] = useState<number>();

  function saveProgress({ positionSec, isFinished }: VideoProgress): void {
    // A paused player repeats its position, which must not overwrite the progress made on a later screen.
    if (positionSec === playerPositionSec) return;
    setPlayerPositionSec(positionSec);

    const wholePositionSec = isFinished ? 0 : Math.floor(positionSec);
    if (wholePositionSec === resumePositionSec) return;
    dispatch(
      wholePositionSec === 0
        ? playbackProgressDeleted(interview.id)
        : playbackProgressSaved({ interview, positionSec: wholePositionSec }),
    );
  }

  return {
    resumePositionSec,
    positionSec: playerPositionSec ?? (resumePositionSec || undefined),
    saveProgress,
  };
}
