import type { UploadFailureReason, UploadState, VideoUpload } from '../../store/video-cv/uploadSlice';
import { formatSeconds } from '../../utils/timeFormatting';
import type { BadgeProps } from '../ui';

export const UPLOAD_BADGES: Record<UploadState['status'], BadgeProps> = {
  recorded: { label: 'Not uploaded', tone: 'warning' },
  waiting: { label: 'Waiting', tone: 'warning', icon: 'cloud-offline-outline' },
  uploading: { label: 'Uploading', tone: 'accent', icon: 'arrow-up' },
  processing: { label: 'Processing', tone: 'video', icon: 'sparkles' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

const FAILURES: Record<UploadFailureReason, { message: string; canRetry: boolean }> = {
  connection_lost: { message: 'The connection dropped. Retry to carry on where it stopped.', canRetry: true },
  server_error: { message: 'Something went wrong on our side. Your recording is safe.', canRetry: true },
  rate_limited: { message: 'You’ve uploaded a lot of videos. Try again in an hour.', canRetry: true },
  processing_error: { message: 'We couldn’t prepare your video. Retry to send it again.', canRetry: true },
  not_a_video: { message: 'This recording is damaged and can’t be played.', canRetry: false },
  too_long: { message: 'This recording is longer than 60 seconds.', canRetry: false },
  too_large: { message: 'This recording is larger than 100 MB.', canRetry: false },
  file_missing: { message: 'This recording is no longer on your phone.', canRetry: false },
};

export function getUploadMessage({ state, recording }: VideoUpload): string {
  switch (state.status) {
    case 'recorded':
      return `${formatSeconds(recording.durationSec)}. Only you can see it until you upload it.`;
    case 'waiting':
      return 'It will upload by itself when you’re back online.';
    case 'uploading':
      return 'You can keep using GradDeck.';
    case 'processing':
      return 'Uploaded. We’re getting it ready to watch, which usually takes a few seconds.';
    case 'failed':
      return FAILURES[state.reason].message;
  }
}

export function isRecordingUnusable({ state }: VideoUpload): boolean {
  return state.status === 'failed' && !FAILURES[state.reason].canRetry;
}
