import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFavouriteToggle } from '../../hooks/useFavourites';
import { useNow } from '../../hooks/useNow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { JobSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { isJobClosed } from '../../utils/jobDeadline';
import { JOB_KIND_LABELS } from '../../utils/jobFormatting';
import { Card, Divider, Touchable } from '../ui';
import { FavouriteButton } from './FavouriteButton';
import { JobBadges } from './JobBadges';
import { JobCardFooter } from './JobCardFooter';
import { JobCardHeader } from './JobCardHeader';
import { MatchReason } from './MatchReason';

const LONG_PRESS_DURATION_MS = 400;

interface JobCardProps {
  job: JobSummary;
  /** Replaces "Job · Posted today". */
  footerText?: string;
  /** Why the job is suggested. */
  reason?: string | null;
  /** False omits pay, work mode and visa sponsorship, for a denser list. */
  hasBadges?: boolean;
}

/** A press opens the job; a long press or the heart toggles the favourite. */
export const JobCard = memo(function JobCard({
  job,
  footerText,
  reason,
  hasBadges = true,
}: JobCardProps): ReactElement {
  const navigation = useRootNavigation();
  const { isFavourite, toggleFavourite } = useFavouriteToggle(job);
  const now = useNow(job.closesAt);
  const isClosed = isJobClosed(job, now);
  const postedText = `${JOB_KIND_LABELS[job.kind]} · Posted ${formatRelativeDate(job.postedAt, now)}`;

  const longPressGesture = Gesture.LongPress()
    .withTestId(`job-long-press-${job.id}`)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(toggleFavourite);

  function openJob(): void {
    // The screen has lost focus by the second press of a double tap.
    if (navigation.isFocused()) navigation.push('JobDetail', { jobId: job.id, summary: job });
  }

  return (
    <Card testID={`job-card-${job.id}`} hasPadding={false} isMuted={isClosed}>
      <GestureDetector gesture={longPressGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Touchable
            accessibilityActions={[
              { name: 'toggleFavourite', label: isFavourite ? 'Remove from Saved' : 'Save' },
            ]}
            onAccessibilityAction={toggleFavourite}
            style={styles.content}
            onPress={openJob}
            // With an onLongPress handler, Pressable does not call onPress when the long press ends.
            delayLongPress={LONG_PRESS_DURATION_MS}
            onLongPress={() => undefined}
          >
            <JobCardHeader job={job} isMuted={isClosed} />
            {hasBadges && !isClosed && <JobBadges job={job} />}
            {reason ? <MatchReason reason={reason} /> : null}
            <Divider />
            <JobCardFooter job={job} text={footerText ?? postedText} isClosed={isClosed} />
          </Touchable>
        </View>
      </GestureDetector>
      <FavouriteButton
        label={isFavourite ? `Remove ${job.title} from Saved` : `Save ${job.title}`}
        isFavourite={isFavourite}
        isMuted={isClosed}
        style={styles.heart}
        onPress={toggleFavourite}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  heart: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
