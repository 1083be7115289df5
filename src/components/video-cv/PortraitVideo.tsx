import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { GradientBackdrop } from '../ui';
import { VideoPlayer } from '../video/VideoPlayer';

/** Plays at once, in the height that its scroll view has left. */
export function PortraitVideo({ url }: { url: string }): ReactElement {
  return (
    <VideoPlayer
      shouldAutoplay
      url={url}
      poster={<GradientBackdrop gradient="navy" />}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, minHeight: 200, borderRadius: radii.sheet },
});
