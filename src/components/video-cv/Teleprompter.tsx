import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { MAX_RECORDING_SEC } from '../../hooks/useVideoRecorder';
import { COMPACT_MAX_FONT_SCALE, typography } from '../../theme';
import { estimateSpeakingTimeSec } from '../../utils/videoPrompts';
import { Text } from '../ui';

const VISIBLE_LINE_COUNT = 4;

interface TeleprompterProps {
  script: string;
  isRecording: boolean;
  recordedSec: number;
}

/** Scrolls `script` line by line at speaking pace. The previous line stays visible for a slower speaker. */
export function Teleprompter({ script, isRecording, recordedSec }: TeleprompterProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const lineHeight = typography.subheading.lineHeight * Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  const durationSec = Math.min(Math.max(estimateSpeakingTimeSec(script), 1), MAX_RECORDING_SEC);
  const lineIndex = Math.floor((recordedSec / durationSec) * (contentHeight / lineHeight));
  const maxHeight = VISIBLE_LINE_COUNT * lineHeight;
  const offsetY = Math.max(0, Math.min((lineIndex - 1) * lineHeight, contentHeight - maxHeight));

  useEffect(() => {
    if (isRecording) scrollViewRef.current?.scrollTo({ y: offsetY });
  }, [isRecording, offsetY]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="teleprompter"
      tabIndex={0}
      showsVerticalScrollIndicator={!isRecording}
      style={{ maxHeight }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <Text variant="subheading" color="onMedia" maxFontScale={COMPACT_MAX_FONT_SCALE}>
        {script}
      </Text>
    </ScrollView>
  );
}
