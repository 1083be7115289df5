import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { PlaybackProgress } from '../../store/playbackProgressSlice';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/insightFormatting';
import { InterviewCard } from './InterviewCard';

/** The most recently watched unfinished interviews. */
export function ContinueWatching({ entries }: { entries: PlaybackProgress[] }): ReactElement {
  const { width } = useWindowDimensions();
  const isScrollable = entries.length > 1;
  // Narrower cards reveal the edge of the next one.
  const cardWidth = width - 2 * spacing.gutter - (isScrollable ? spacing.xxl : 0);

  return (
    <ScrollView
      horizontal
      scrollEnabled={isScrollable}
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      style={styles.scrollView}
      contentContainerStyle={styles.cards}
    >
      {entries.map(({ interview, positionSec }) => (
        <InterviewCard
          key={interview.id}
          interview={interview}
          overline={`Continue watching · ${formatDuration(interview.durationSec - positionSec)} left`}
          style={{ width: cardWidth }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The scroll view spans the screen, and its vertical padding leaves room for the cards' shadows.
  scrollView: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.md },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
