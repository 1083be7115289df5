import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { MAX_RECORDING_SEC } from '../../hooks/useVideoRecorder';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { formatPlaybackTime, formatSeconds } from '../../utils/timeFormatting';
import { Text } from '../ui';

const WARNING_THRESHOLD_SEC = 10;

interface RecordingTimerProps {
  isRecording: boolean;
  recordedSec: number;
}

export function RecordingTimer({ isRecording, recordedSec }: RecordingTimerProps): ReactElement {
  const styles = useStyles();
  const remainingSec = Math.max(0, Math.ceil(MAX_RECORDING_SEC - recordedSec));
  const isEnding = remainingSec <= WARNING_THRESHOLD_SEC;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatSeconds(remainingSec)} left`}
      style={[styles.timer, isEnding && styles.endingTimer]}
    >
      <View style={[styles.indicator, isRecording && styles.activeIndicator]} />
      <Text
        variant="cardTitle"
        color={isEnding ? 'onHighlight' : 'onMedia'}
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        style={styles.time}
      >
        {formatPlaybackTime(remainingSec)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
  endingTimer: { backgroundColor: colors.highlight },
  indicator: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.onMediaSecondary },
  activeIndicator: { backgroundColor: colors.recording },
  time: { fontVariant: ['tabular-nums'] },
}));
