import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PlayRequest, VideoProgress } from '../../hooks/useVideoPlayback';
import { isWebUrl } from '../../utils/isWebUrl';
import { VideoMessage } from './VideoMessage';
import { VideoPlayButton } from './VideoPlayButton';
import { VideoSurface } from './VideoSurface';

export const VIDEO_ASPECT_RATIO = 16 / 9;

export interface VideoPlayerHandle {
  playFrom: (positionSec: number) => void;
}

type PlayerState = { status: 'idle' | 'failed' } | { status: 'active'; request: PlayRequest };

interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  /** A web or file URL. A new value, such as a renewed signed URL, does not interrupt playback. */
  url: string;
  /** Fills the player until the video has loaded. */
  poster?: ReactNode;
  /** Where Play and Try again start. */
  startPositionSec?: number;
  shouldAutoplay?: boolean;
  /** Must give the player a size, through `aspectRatio` or `flex`. */
  style: StyleProp<ViewStyle>;
  onProgress?: (progress: VideoProgress) => void;
}

/** A video with its poster, buffering, failure and offline states. It downloads nothing until it plays. */
export function VideoPlayer({
  ref,
  url,
  poster,
  startPositionSec = 0,
  shouldAutoplay = false,
  style,
  onProgress,
}: VideoPlayerProps): ReactElement {
  const styles = useStyles();
  const isOffline = !useIsOnline() && isWebUrl(url);
  const [state, setState] = useState<PlayerState>(
    shouldAutoplay && !isOffline
      ? { status: 'active', request: { url, positionSec: startPositionSec } }
      : { status: 'idle' },
  );

  function playFrom(positionSec: number): void {
    setState({ status: 'active', request: { url, positionSec } });
  }

  useImperativeHandle(ref, () => ({ playFrom }));

  function renderPosterOverlay(): ReactElement {
    const startPlayback = (): void => playFrom(startPositionSec);
    if (isOffline) return <VideoMessage kind="offline" />;
    if (state.status === 'failed') return <VideoMessage kind="failure" onRetry={startPlayback} />;
    return <VideoPlayButton startPositionSec={startPositionSec} onPress={startPlayback} />;
  }

  return (
    <View style={[styles.player, style]}>
      {state.status === 'active' ? (
        <VideoSurface
          key={state.request.url}
          request={state.request}
          poster={poster}
          isOffline={isOffline}
          onProgress={(progress) => onProgress?.(progress)}
          onError={() => setState({ status: 'failed' })}
        />
      ) : (
        <>
          <View style={StyleSheet.absoluteFill}>{poster}</View>
          {renderPosterOverlay()}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
}));
