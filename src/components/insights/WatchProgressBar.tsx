import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { InterviewSummary } from '../../services/api/types';
import { useAppSelector } from '../../store/hooks';
import { selectResumePositionSec } from '../../store/playbackProgressSlice';
import { ProgressBar } from '../ui';

/** Runs along the lower edge of a partly watched interview's cover. */
export function WatchProgressBar({ interview }: { interview: InterviewSummary }): ReactElement | null {
  const positionSec = useAppSelector((state) => selectResumePositionSec(state, interview.id));

  if (positionSec === 0) return null;
  return (
    <ProgressBar
      label="Watched"
      progress={Math.min(1, positionSec / interview.durationSec)}
      height={4}
      isRounded={false}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
