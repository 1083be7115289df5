import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { uploadRequested, type VideoUpload } from '../../store/video-cv/uploadSlice';
import { spacing } from '../../theme';
import {
  BackHeader,
  Badge,
  Banner,
  Button,
  ButtonRow,
  ConfirmDialog,
  ContentScrollView,
  Screen,
  Text,
} from '../ui';
import { CancelUploadButton } from './CancelUploadButton';
import { getUploadMessage, isRecordingUnusable, UPLOAD_BADGES } from './describeUpload';
import { LeaveRecordingSheet } from './LeaveRecordingSheet';
import { PortraitVideo } from './PortraitVideo';
import { UploadProgress } from './UploadProgress';

interface ReviewStepProps {
  upload: VideoUpload;
  wasInterrupted: boolean;
  onRetake: () => void;
  onClose: () => void;
}

/** Plays the recording, and starts and follows its upload. */
export function ReviewStep({ upload, wasInterrupted, onRetake, onClose }: ReviewStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { recordingStorage } = useServices();
  const [isRetakeDialogVisible, setIsRetakeDialogVisible] = useState(false);
  const { status } = upload.state;
  const hasFailed = status === 'failed';
  const needsUserAction = status === 'recorded' || hasFailed;

  function renderActions(): ReactElement {
    if (isRecordingUnusable(upload))
      return <Button label="Record again" icon="videocam" onPress={() => onRetake()} />;
    if (!needsUserAction) return <CancelUploadButton upload={upload} />;
    return (
      <ButtonRow>
        <Button label="Re-take" variant="neutral" onPress={() => setIsRetakeDialogVisible(true)} />
        <Button
          label={hasFailed ? 'Retry' : 'Upload'}
          icon={hasFailed ? 'refresh' : 'cloud-upload'}
          onPress={() => dispatch(uploadRequested())}
        />
      </ButtonRow>
    );
  }

  return (
    <Screen actions={renderActions()}>
      <BackHeader
        title="Preview"
        variant="close"
        accessory={<Badge {...UPLOAD_BADGES[status]} style={styles.badge} />}
        onBack={onClose}
      />
      <ContentScrollView contentContainerStyle={styles.content}>
        {wasInterrupted && status === 'recorded' && (
          <Banner tone="warning" message="Recording was interrupted. We kept what you had recorded." />
        )}
        {hasFailed && <Banner tone="danger" message={getUploadMessage(upload)} />}
        <PortraitVideo url={recordingStorage.getFileUri(upload.recording.fileName)} />
        <UploadProgress upload={upload} />
        {!hasFailed && (
          <Text role="status" variant="caption" color="textSecondary" align="center">
            {getUploadMessage(upload)}
          </Text>
        )}
      </ContentScrollView>
      <ConfirmDialog
        isDestructive
        isVisible={isRetakeDialogVisible}
        icon="videocam"
        title="Record a new take?"
        message="This take will be deleted from your phone."
        confirmLabel="Delete and re-take"
        cancelLabel="Keep this take"
        onConfirm={onRetake}
        onCancel={() => setIsRetakeDialogVisible(false)}
      />
      <LeaveRecordingSheet isEnabled={needsUserAction && !isRecordingUnusable(upload)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginRight: spacing.md },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
