import { VideoView } from 'expo-video';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useVideoPlayback, type VideoPlaybackOptions } from '../../hooks/useVideoPlayback';
import { radii, spacing } from '../../theme';
import { Spinner, Text } from '../ui';
import { VideoMessage } from './VideoMessage';

const FULLSCREEN_OPTIONS = { enable: true };

interface VideoSurfaceProps extends VideoPlaybackOptions {
  poster: ReactNode;
  isOffline: boolean;
}

/** The native player and its controls. The poster covers them until the video has loaded. */
export function VideoSurface({
  poster,
  isOffline,
  onError,
  ...playbackOptions
}: VideoSurfaceProps): ReactElement {
  const styles = useStyles();
  const viewRef = useRef<VideoView>(null);
  const { player, hasLoaded, isBuffering } = useVideoPlayback({
    ...playbackOptions,
    // Unmounting this view would leave its full screen open. Outside full screen, the call can reject.
    onError: () => viewRef.current?.exitFullscreen().then(onError, onError),
  });
  const isWaiting = !hasLoaded || isBuffering;

  return (
    <>
      <VideoView
        ref={viewRef}
        testID="video-view"
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        // Android's default SurfaceView ignores rounded corners and the opacity of a screen transition.
        surfaceType="textureView"
        fullscreenOptions={FULLSCREEN_OPTIONS}
        style={styles.video}
      />
      {!hasLoaded && <View style={StyleSheet.absoluteFill}>{poster}</View>}
      {isWaiting && isOffline && <VideoMessage kind="offline" />}
      {isWaiting && !isOffline && (
        <View style={styles.buffering}>
          <Spinner color="onMedia" />
          <Text role="status" variant="captionStrong" color="onMedia">
            Buffering…
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  video: { position: 'absolute', width: '100%', height: '100%' },
  buffering: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
}));
