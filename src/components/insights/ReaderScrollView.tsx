import type { PropsWithChildren, ReactElement } from 'react';
import type { NativeScrollEvent } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { ContentScrollView } from '../ui';

/** A scroll view below a thin bar that shows how much of it has been read. */
export function ReaderScrollView({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function updateProgress({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const maxOffset = contentSize.height - layoutMeasurement.height;
    progress.set(maxOffset > 0 ? clamp(contentOffset.y / maxOffset, 0, 1) : 0);
  }

  return (
    <>
      <Animated.View style={[styles.progress, progressStyle]} />
      <ContentScrollView
        testID="reader"
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateProgress(nativeEvent)}
      >
        {children}
      </ContentScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { height: 3, transformOrigin: 'left', backgroundColor: colors.accent },
  content: { gap: spacing.xl, paddingTop: 0 },
}));
