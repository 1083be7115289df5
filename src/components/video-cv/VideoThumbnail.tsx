import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useVideoPoster } from '../../hooks/useVideoPoster';
import { radii } from '../../theme';
import { GradientBackdrop, PlayOverlay, Touchable } from '../ui';

export function ThumbnailFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={[styles.frame, useIsCompactLayout() ? styles.compact : styles.regular]}>
      <GradientBackdrop gradient="violet" focusY={0.5} />
      {children}
    </View>
  );
}

interface VideoThumbnailProps {
  /** The accessible name. */
  label: string;
  videoUrl: string | undefined;
  onPress: () => void;
}

/** It keeps its first poster, so a different video needs a different `key`. */
export function VideoThumbnail({ label, videoUrl, onPress }: VideoThumbnailProps): ReactElement {
  const poster = useVideoPoster(videoUrl);
  const isCompact = useIsCompactLayout();

  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <ThumbnailFrame>
        {poster && (
          <Image
            testID="video-poster"
            accessibilityLabel=""
            source={poster}
            transition={150}
            style={StyleSheet.absoluteFill}
          />
        )}
        <PlayOverlay size={isCompact ? 22 : 30} position="bottomRight" />
      </ThumbnailFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.tile },
  regular: { width: 96, height: 136 },
  compact: { width: 66, height: 94 },
});
