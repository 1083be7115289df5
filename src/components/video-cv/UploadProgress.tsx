import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoUpload } from '../../store/video-cv/uploadSlice';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';
import { isRecordingUnusable } from './describeUpload';

/** Shown during an upload, and after a failure from which it can resume. */
export function UploadProgress({ upload }: { upload: VideoUpload }): ReactElement | null {
  const { state, sentBytes, recording } = upload;
  const canResume = state.status === 'failed' && sentBytes > 0 && !isRecordingUnusable(upload);
  if (state.status !== 'uploading' && !canResume) return null;

  const progress = sentBytes / recording.sizeBytes;
  const color = canResume ? 'danger' : 'accent';

  return (
    <View style={styles.row}>
      <ProgressBar label="Upload progress" progress={progress} color={color} style={styles.bar} />
      <Text aria-hidden variant="captionStrong" color={color} style={styles.percentage}>
        {Math.round(progress * 100)}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  percentage: { fontVariant: ['tabular-nums'] },
});
