import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { discardRecording } from '../../store/video-cv/recordingThunks';
import { uploadRequested, type VideoUpload } from '../../store/video-cv/uploadSlice';
import { Button, Icon, Spinner } from '../ui';
import { CancelUploadButton } from './CancelUploadButton';
import { getUploadMessage, isRecordingUnusable, UPLOAD_BADGES } from './describeUpload';
import { UploadProgress } from './UploadProgress';
import { ThumbnailFrame, VideoThumbnail } from './VideoThumbnail';
import { VideoTileRow } from './VideoTileRow';

interface UploadTileRowProps {
  title: string;
  upload: VideoUpload;
  onOpenRecorder: () => void;
}

export function UploadTileRow({ title, upload, onOpenRecorder }: UploadTileRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { recordingStorage } = useServices();
  const { status } = upload.state;
  const { fileName } = upload.recording;
  const isUnusable = isRecordingUnusable(upload);

  function replaceRecording(): void {
    dispatch(discardRecording());
    onOpenRecorder();
  }

  function renderAction(): ReactElement | null {
    const buttonProps = { size: 'small', variant: 'secondary' } as const;
    if (isUnusable) {
      return <Button {...buttonProps} label="Record again" icon="videocam" onPress={replaceRecording} />;
    }
    switch (status) {
      case 'recorded':
        return <Button {...buttonProps} label="Review and upload" onPress={() => onOpenRecorder()} />;
      case 'waiting':
      case 'uploading':
        return <CancelUploadButton upload={upload} size="small" />;
      case 'failed':
        return (
          <Button {...buttonProps} label="Retry" icon="refresh" onPress={() => dispatch(uploadRequested())} />
        );
      case 'processing':
        return null;
    }
  }

  function renderThumbnail(): ReactElement {
    if (isUnusable || status === 'processing') {
      return (
        <ThumbnailFrame>
          {isUnusable ? <Icon name="videocam-off" size={32} color="onMedia" /> : <Spinner color="onMedia" />}
        </ThumbnailFrame>
      );
    }
    return (
      <VideoThumbnail
        key={fileName}
        label="Preview your recording"
        videoUrl={recordingStorage.getFileUri(fileName)}
        onPress={onOpenRecorder}
      />
    );
  }

  return (
    <VideoTileRow
      thumbnail={renderThumbnail()}
      title={title}
      badge={UPLOAD_BADGES[status]}
      message={getUploadMessage(upload)}
    >
      <UploadProgress upload={upload} />
      {renderAction()}
    </VideoTileRow>
  );
}
