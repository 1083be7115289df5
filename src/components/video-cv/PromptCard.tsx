import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { DEFAULT_PROMPTS, getPromptIndex } from '../../utils/videoPrompts';
import { Text } from '../ui';
import { Teleprompter } from './Teleprompter';

interface PromptCardProps {
  isRecording: boolean;
  recordedSec: number;
}

/** Sits near the lens, so that the user can read it without looking away. */
export function PromptCard({ isRecording, recordedSec }: PromptCardProps): ReactElement | null {
  const styles = useStyles();
  const { mode, script } = useAppSelector((state) => state.videoPrompts);
  const promptIndex = getPromptIndex(recordedSec);
  if (mode === 'off' || (mode === 'script' && script.trim() === '')) return null;

  return (
    <View style={styles.card}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Text variant="badge" color="highlight" maxFontScale={COMPACT_MAX_FONT_SCALE}>
        {mode === 'script' ? 'Your script' : `Prompt ${promptIndex + 1} of ${DEFAULT_PROMPTS.length}`}
      </Text>
      {mode === 'script' ? (
        <Teleprompter script={script.trim()} isRecording={isRecording} recordedSec={recordedSec} />
      ) : (
        <Text variant="subheading" color="onMedia" maxFontScale={COMPACT_MAX_FONT_SCALE}>
          {DEFAULT_PROMPTS[promptIndex].text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs, padding: spacing.lg, overflow: 'hidden', borderRadius: radii.card },
  // Darker than mediaScrim, so that the yellow label keeps its contrast over a white wall.
  scrim: { backgroundColor: colors.mediaBackground, opacity: 0.74 },
}));
