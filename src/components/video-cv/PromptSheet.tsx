import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { MAX_RECORDING_SEC } from '../../hooks/useVideoRecorder';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type PromptMode, promptModeChanged, scriptChanged } from '../../store/video-cv/promptsSlice';
import { spacing } from '../../theme';
import { formatPlaybackTime, formatSeconds } from '../../utils/timeFormatting';
import { DEFAULT_PROMPTS, estimateSpeakingTimeSec } from '../../utils/videoPrompts';
import { Badge, BottomSheet, Button, IconTile, type Segment, SegmentedControl, Text, TextField } from '../ui';

const START_TIME_WIDTH = 48;

const SEGMENTS: Segment<PromptMode>[] = [
  { value: 'prompts', label: 'Prompts' },
  { value: 'script', label: 'My script' },
  { value: 'off', label: 'Off' },
];

interface PromptSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Every change is stored at once, so closing the sheet loses nothing. */
export function PromptSheet({ isVisible, onClose }: PromptSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useAppSelector((state) => state.videoPrompts.mode);
  const fontScale = useFontScale();

  return (
    <BottomSheet
      title="What to say"
      isVisible={isVisible}
      actions={<Button label="Done" onPress={() => onClose()} />}
      onClose={onClose}
    >
      <SegmentedControl
        label="On-screen help"
        segments={SEGMENTS}
        value={mode}
        onChange={(newMode) => dispatch(promptModeChanged(newMode))}
      />
      <View style={styles.panel}>
        {mode === 'prompts' &&
          DEFAULT_PROMPTS.map(({ startSec, text }) => (
            <View key={startSec} style={styles.prompt}>
              <Badge
                label={formatPlaybackTime(MAX_RECORDING_SEC - startSec)}
                tone="video"
                style={[styles.startTime, { minWidth: START_TIME_WIDTH * fontScale }]}
              />
              <Text style={styles.promptText}>{text}</Text>
            </View>
          ))}
        {mode === 'script' && <ScriptField />}
        {mode === 'off' && (
          <View style={styles.offMessage}>
            <IconTile icon="eye-off-outline" tone="video" size={48} />
            <Text color="textSecondary" align="center">
              Just you and the timer. Look at the lens and speak as you would in an interview.
            </Text>
          </View>
        )}
      </View>
    </BottomSheet>
  );
}

function ScriptField(): ReactElement {
  const dispatch = useAppDispatch();
  const script = useAppSelector((state) => state.videoPrompts.script);
  const durationSec = estimateSpeakingTimeSec(script);
  const estimate = `About ${formatSeconds(durationSec)} to say.`;

  return (
    <TextField
      multiline
      label="Your script"
      placeholder="Hi, I’m…"
      value={script}
      hint={durationSec === 0 ? 'It scrolls near the lens as you record. About 150 words fit.' : estimate}
      errorMessage={durationSec > MAX_RECORDING_SEC ? `${estimate} Shorten it to fit one minute.` : undefined}
      onChangeText={(text) => dispatch(scriptChanged(text))}
    />
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the segments in place when the mode changes.
  panel: { justifyContent: 'center', gap: spacing.xl, minHeight: 176 },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  startTime: { alignSelf: 'center', justifyContent: 'center' },
  promptText: { flex: 1 },
  offMessage: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
});
