import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useOpenContentItem } from '../../hooks/useOpenContentItem';
import type { InterviewItem } from '../../services/api/types';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { formatDuration, getInsightSource } from '../../utils/insightFormatting';
import { Text, Touchable } from '../ui';
import { InsightCover } from './InsightCover';
import { WatchProgressBar } from './WatchProgressBar';

export const THUMBNAIL_SIZE = { width: 116, height: 76 };

export const InterviewRow = memo(function InterviewRow({
  insight,
}: {
  insight: InterviewItem;
}): ReactElement {
  const styles = useStyles();
  const openContentItem = useOpenContentItem();
  const isNarrow = useIsNarrowLayout();
  const { item: interview } = insight;

  return (
    <Touchable style={isNarrow ? styles.column : styles.row} onPress={() => openContentItem(insight)}>
      <InsightCover insight={insight} style={styles.thumbnail}>
        <View style={styles.duration}>
          <Text variant="badge" color="onMedia" maxFontScale={COMPACT_MAX_FONT_SCALE}>
            {formatDuration(interview.durationSec)}
          </Text>
        </View>
        <WatchProgressBar interview={interview} />
      </InsightCover>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {interview.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {getInsightSource(insight)}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm, marginBottom: spacing.md },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.tile },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge / 2,
    backgroundColor: colors.mediaBackground,
  },
  text: { flexShrink: 1, gap: spacing.xs },
}));
