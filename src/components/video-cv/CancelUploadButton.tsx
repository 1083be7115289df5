import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { uploadCancelled, type VideoUpload } from '../../store/video-cv/uploadSlice';
import { Button } from '../ui';

interface CancelUploadButtonProps {
  upload: VideoUpload;
  size?: 'small';
}

/** Disabled once every byte is sent, because the server may already be publishing the video. */
export function CancelUploadButton({ upload, size }: CancelUploadButtonProps): ReactElement {
  const dispatch = useAppDispatch();

  return (
    <Button
      label="Cancel upload"
      variant="neutral"
      size={size}
      disabled={upload.sentBytes >= upload.recording.sizeBytes}
      onPress={() => dispatch(uploadCancelled())}
    />
  );
}
