import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useInsightList } from '../../hooks/useInsightList';
import type { InsightItem } from '../../services/api/types';
import { useAppSelector } from '../../store/hooks';
import { selectPlaybackProgress } from '../../store/playbackProgressSlice';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/insightFormatting';
import { SectionHeading } from '../ui';
import { ContinueWatching } from './ContinueWatching';
import { InsightList, renderRowByType } from './InsightList';
import { InterviewCard } from './InterviewCard';
import { InterviewListSkeleton } from './InterviewListSkeleton';

const MAX_UNFINISHED_COUNT = 5;

/** Starts with Continue watching or, when nothing is unfinished, with the newest interview as a large card. */
export function InterviewList(): ReactElement {
  const interviewsQuery = useInsightList({ segment: 'interviews' });
  const unfinishedEntries = useAppSelector(selectPlaybackProgress).slice(0, MAX_UNFINISHED_COUNT);
  const hasProgress = unfinishedEntries.length > 0;
  const otherInterviews = interviewsQuery.data?.filter(({ itemId }) =>
    unfinishedEntries.every(({ interview }) => interview.id !== itemId),
  );
  const interviewCount = interviewsQuery.data?.length ?? 0;

  function renderItem(insight: InsightItem, index: number): ReactElement {
    if (hasProgress || index > 0 || insight.itemType !== 'interview') return renderRowByType(insight);
    return (
      <>
        <InterviewCard
          interview={insight.item}
          overline={`Latest interview · ${formatDuration(insight.item.durationSec)}`}
        />
        {interviewCount > 1 && <SectionHeading title="More interviews" style={styles.heading} />}
      </>
    );
  }

  return (
    <InsightList
      // An empty list would show the empty state.
      query={otherInterviews?.length ? { ...interviewsQuery, data: otherInterviews } : interviewsQuery}
      contentName="interviews"
      emptyIcon="play"
      skeleton={<InterviewListSkeleton />}
      header={
        hasProgress && interviewCount > 0 ? (
          <>
            <ContinueWatching entries={unfinishedEntries} />
            <SectionHeading title="Latest interviews" style={styles.heading} />
          </>
        ) : undefined
      }
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg },
});
