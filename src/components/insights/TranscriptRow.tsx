import { memo, type ReactElement } from 'react';

import { createThemedStyles } from '../../context/ThemeContext';
import type { TranscriptLine } from '../../services/api/types';
import { radii, spacing, typography } from '../../theme';
import { formatPlaybackTime } from '../../utils/timeFormatting';
import { Text, Touchable } from '../ui';

interface TranscriptRowProps {
  line: TranscriptLine;
  isCurrent: boolean;
  onSeek: (positionSec: number) => void;
}

export const TranscriptRow = memo(function TranscriptRow({
  line,
  isCurrent,
  onSeek,
}: TranscriptRowProps): ReactElement {
  const styles = useStyles();
  const time = formatPlaybackTime(line.startSec);

  return (
    <Touchable
      aria-label={`${isCurrent ? 'Current line, ' : ''}${time} ${line.text}`}
      accessibilityHint="Plays the video from this line"
      style={[styles.row, isCurrent && styles.current]}
      onPress={() => onSeek(line.startSec)}
    >
      <Text variant="captionStrong" color={isCurrent ? 'accent' : 'textSecondary'} style={styles.time}>
        {time}
      </Text>
      <Text color={isCurrent ? 'textPrimary' : 'textSecondary'} style={styles.text}>
        {line.text}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.tile },
  current: { backgroundColor: colors.accentTint },
  time: { lineHeight: typography.body.lineHeight, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
}));
