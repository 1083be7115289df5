import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsAppFocused } from './useIsAppFocused';

const TIME_UPDATE_INTERVAL_SEC = 0.5;
const END_TOLERANCE_SEC = 1;

/** Each new object seeks to `positionSec` and plays. */
export interface PlayRequest {
  url: string;
  positionSec: number;
}

export interface VideoProgress {
  positionSec: number;
  isFinished: boolean;
}

export interface VideoPlaybackOptions {
  request: PlayRequest;
  onProgress: (progress: VideoProgress) => void;
  onError: () => void;
}

interface VideoPlayback {
  player: VideoPlayer;
  hasLoaded: boolean;
  isBuffering: boolean;
}

function seekTo(player: VideoPlayer, positionSec: number): void {
  player.currentTime = positionSec;
}

/** Also reports the status at subscription, because a local file can load or fail before effects run. */
function usePlayerStatus(player: VideoPlayer, onStatus: (status: VideoPlayerStatus) => void): void {
  useEventListener(player, 'statusChange', ({ status }) => onStatus(status));
  const reportStatus = useEffectEvent(onStatus);
  useEffect(() => reportStatus(player.status), [player]);
}

/** Plays `request` once its video has loaded, and pauses when another screen opens. */
export function useVideoPlayback({ request, onProgress, onError }: VideoPlaybackOptions): VideoPlayback {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useIsAppFocused();
  const player = useVideoPlayer(request.url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);

  usePlayerStatus(player, (status) => {
    setIsBuffering(status === 'loading');
    if (status === 'readyToPlay') setHasLoaded(true);
    if (status === 'error') onError();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // Until the first seek takes effect, currentTime is 0, which would erase the saved position.
    if (currentTime <= 0) return;
    const isFinished = player.duration > 0 && currentTime >= player.duration - END_TOLERANCE_SEC;
    onProgress({ positionSec: currentTime, isFinished });
  });
  useEventListener(player, 'playToEnd', () => onProgress({ positionSec: player.duration, isFinished: true }));

  const playIfVisible = useEffectEvent(() => {
    if (isScreenFocused && isAppFocused) player.play();
  });
  useEffect(() => {
    if (!hasLoaded) return;
    seekTo(player, request.positionSec);
    playIfVisible();
  }, [player, request, hasLoaded]);

  // expo-video pauses in the background by itself. Android also reports full screen as the background.
  useEffect(() => {
    if (!isScreenFocused) player.pause();
  }, [player, isScreenFocused]);

  return { player, hasLoaded, isBuffering };
}
