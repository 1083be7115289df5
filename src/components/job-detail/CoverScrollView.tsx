import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../context/ThemeContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { JobSummary } from '../../services/api/types';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing, type GradientName } from '../../theme';
import { ContentScrollView, CoverArt, IconButton, Text } from '../ui';

const COVER_HEIGHT = 152;
const COMPACT_COVER_HEIGHT = 112;
const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.xs;
const BAR_FADE_DISTANCE = 32;

interface CoverScrollViewProps {
  job: JobSummary;
  gradient?: GradientName;
}

/** Scrolls the job's cover and `children` under a title bar, which fades in as the cover leaves. */
export function CoverScrollView({
  job,
  gradient,
  children,
}: PropsWithChildren<CoverScrollViewProps>): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const coverHeight = useIsCompactLayout() ? COMPACT_COVER_HEIGHT : COVER_HEIGHT;
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const barOpacity = useSharedValue(0);
  const barFadeStyle = useAnimatedStyle(() => ({ opacity: barOpacity.get() }));

  function updateBar(scrollOffset: number): void {
    const visibleCoverHeight = coverHeight - BAR_HEIGHT - scrollOffset;
    const opacity = clamp(1 - visibleCoverHeight / BAR_FADE_DISTANCE, 0, 1);
    barOpacity.set(opacity);
    setIsCoverVisible(opacity < 0.5);
  }

  return (
    <>
      {isFocused && isCoverVisible && <StatusBar style="light" />}
      <IconButton
        icon="chevron-back"
        label="Back"
        variant={isCoverVisible ? 'raised' : 'plain'}
        style={[styles.backButton, { top: insets.top + spacing.xs }]}
        onPress={() => navigation.goBack()}
      />
      <Animated.View
        aria-hidden
        style={[
          styles.bar,
          { paddingTop: insets.top, pointerEvents: isCoverVisible ? 'none' : 'auto' },
          barFadeStyle,
        ]}
      >
        <View style={styles.barContent}>
          {!isCoverVisible && (
            <Text variant="cardTitle" numberOfLines={1} maxFontScale={COMPACT_MAX_FONT_SCALE}>
              {job.title}
            </Text>
          )}
        </View>
      </Animated.View>
      <ContentScrollView
        testID="job-detail"
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateBar(nativeEvent.contentOffset.y)}
      >
        <CoverArt
          itemId={job.id}
          topicIds={job.topics}
          imageUrl={job.companyCoverImageUrl}
          gradient={gradient}
          style={[styles.cover, { height: insets.top + coverHeight }]}
        />
        {children}
      </ContentScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backButton: { position: 'absolute', left: spacing.md, zIndex: 2 },
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  barContent: {
    justifyContent: 'center',
    minHeight: BAR_HEIGHT,
    paddingLeft: sizes.touchTarget + spacing.lg,
    paddingRight: spacing.gutter,
  },
  content: { paddingTop: 0 },
  cover: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
}));
