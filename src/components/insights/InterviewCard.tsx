import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useOpenContentItem } from '../../hooks/useOpenContentItem';
import type { InterviewItem, InterviewSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { getInsightSource } from '../../utils/insightFormatting';
import { Card, PlayOverlay, Text, Touchable } from '../ui';
import { VIDEO_ASPECT_RATIO } from '../video/VideoPlayer';
import { InsightCover } from './InsightCover';
import { WatchProgressBar } from './WatchProgressBar';

interface InterviewCardProps {
  interview: InterviewSummary;
  /** The line above the title. */
  overline: string;
  style?: StyleProp<ViewStyle>;
}

/** A large card whose press opens the interview and plays it. */
export function InterviewCard({ interview, overline, style }: InterviewCardProps): ReactElement {
  const openContentItem = useOpenContentItem();
  const insight: InterviewItem = { itemType: 'interview', itemId: interview.id, item: interview };

  return (
    <Card hasPadding={false} style={style}>
      <Touchable style={styles.target} onPress={() => openContentItem(insight, { shouldAutoplay: true })}>
        <InsightCover insight={insight} style={styles.cover}>
          <PlayOverlay />
          <WatchProgressBar interview={interview} />
        </InsightCover>
        <View style={styles.text}>
          <Text variant="badge" color="accent" style={styles.overline}>
            {overline}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {interview.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {getInsightSource(insight)}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  cover: { aspectRatio: VIDEO_ASPECT_RATIO },
  text: { padding: spacing.lg },
  overline: { marginBottom: spacing.xs },
});
