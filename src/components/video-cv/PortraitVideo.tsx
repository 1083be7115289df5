import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radii } from '../../theme';
import { GradientBackdrop } from '../ui';
import { VideoPlayer } from '../video/VideoPlayer';

/** Plays at once, in the height that its scroll view has left. */
export function PortraitVideo({ url }: { url: string }): ReactElement {
  // On a short screen, a portrait frame would be too narrow for the playback controls.
  const frameStyle = useIsCompactLayout() ? styles.fullWidth : styles.portrait;

  return (
    <View style={styles.container}>
      <VideoPlayer
        shouldAutoplay
        url={url}
        poster={<GradientBackdrop gradient="navy" />}
        style={[styles.player, frameStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', minHeight: 200 },
  player: { position: 'absolute', height: '100%', borderRadius: radii.sheet },
  portrait: { aspectRatio: 9 / 16, maxWidth: '100%' },
  fullWidth: { width: '100%' },
});
