import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TranscriptLine } from '../../services/api/types';
import { spacing } from '../../theme';
import { Card, SectionHeading } from '../ui';
import { TranscriptRow } from './TranscriptRow';

const PAGE_LINE_COUNT = 8;
/** Players round a seek, so they can report a position just before the line that was pressed. */
const SEEK_TOLERANCE_SEC = 0.05;

interface TranscriptProps {
  /** In order of `startSec`. */
  lines: TranscriptLine[];
  /** Undefined highlights no line. */
  positionSec?: number;
  onSeek: (positionSec: number) => void;
}

/** A long transcript shows the page that contains the current line, until the user expands it. */
export function Transcript({ lines, positionSec = -1, onSeek }: TranscriptProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const currentIndex = lines.findLastIndex(({ startSec }) => startSec <= positionSec + SEEK_TOLERANCE_SEC);
  const pageIndex = Math.floor(Math.max(0, currentIndex) / PAGE_LINE_COUNT);
  const startIndex = isExpanded ? 0 : pageIndex * PAGE_LINE_COUNT;
  const visibleLines = isExpanded ? lines : lines.slice(startIndex, startIndex + PAGE_LINE_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show less' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={styles.section}>
      <SectionHeading title="Transcript" action={lines.length > PAGE_LINE_COUNT ? toggleAction : undefined} />
      <Card style={styles.card}>
        {visibleLines.map((line, offset) => (
          <TranscriptRow
            key={startIndex + offset}
            line={line}
            isCurrent={startIndex + offset === currentIndex}
            onSeek={onSeek}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  card: { padding: spacing.xs },
});
