import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useInterviewProgress } from '../../hooks/useInterviewProgress';
import type { InterviewItem, TranscriptLine } from '../../services/api/types';
import { spacing } from '../../theme';
import { ContentScrollView } from '../ui';
import { VIDEO_ASPECT_RATIO, VideoPlayer, type VideoPlayerHandle } from '../video/VideoPlayer';
import { InsightCover } from './InsightCover';
import { InterviewHeader } from './InterviewHeader';
import { RelatedInsights } from './RelatedInsights';
import { Transcript } from './Transcript';
import { WatchProgressBar } from './WatchProgressBar';

interface InterviewPlayerProps {
  insight: InterviewItem;
  transcript?: TranscriptLine[];
  shouldAutoplay?: boolean;
  /** Shown between the video and the title. */
  notice: ReactNode;
}

/** The video stays in view while the details, transcript and related items scroll below it. */
export function InterviewPlayer({
  insight,
  transcript = [],
  shouldAutoplay,
  notice,
}: InterviewPlayerProps): ReactElement {
  const { item: interview } = insight;
  const playerRef = useRef<VideoPlayerHandle>(null);
  const { resumePositionSec, positionSec, saveProgress } = useInterviewProgress(interview);
  const playFrom = useCallback((startSec: number) => playerRef.current?.playFrom(startSec), []);

  return (
    <>
      <VideoPlayer
        ref={playerRef}
        url={interview.videoUrl}
        poster={
          <InsightCover insight={insight} style={styles.poster}>
            <WatchProgressBar interview={interview} />
          </InsightCover>
        }
        startPositionSec={resumePositionSec}
        shouldAutoplay={shouldAutoplay}
        style={styles.video}
        onProgress={saveProgress}
      />
      <ContentScrollView contentContainerStyle={styles.content}>
        {notice}
        <InterviewHeader interview={interview} />
        {transcript.length > 0 && (
          <Transcript lines={transcript} positionSec={positionSec} onSeek={playFrom} />
        )}
        <RelatedInsights itemType="interview" itemId={interview.id} />
      </ContentScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  video: { aspectRatio: VIDEO_ASPECT_RATIO },
  poster: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.xl },
});
