import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { VideoCv } from '../../services/api/types';
import type { RecordingFile } from '../../services/recordingStorage';
import { appFocused, connectionLost, connectionRestored } from '../deviceStatus';
import { signedIn } from '../sessionSlice';

export interface Recording extends RecordingFile {
  durationSec: number;
}

type ProcessingFailureReason = NonNullable<VideoCv['failureReason']>;

export type UploadFailureReason =
  | ProcessingFailureReason
  | 'connection_lost'
  | 'server_error'
  | 'rate_limited'
  | 'too_large'
  | 'file_missing';

/**
 * recorded   → waiting     Upload
 * waiting    → uploading   the device is online
 * uploading  → processing  the server has every byte
 * processing → (no upload) the video is ready
 * uploading, processing → failed
 * failed     → waiting     Retry, or the return of a lost connection
 * waiting, uploading → recorded   Cancel
 */
export type UploadState =
  | { status: 'recorded' | 'waiting' | 'uploading' | 'processing' }
  | { status: 'failed'; reason: UploadFailureReason };

export interface VideoUpload {
  state: UploadState;
  recording: Recording;
  /** Null while the server has no upload that can be resumed. */
  videoCvId: string | null;
  /** For the progress bar only. The server's offset decides which bytes are sent next. */
  sentBytes: number;
}

interface SliceState {
  upload: VideoUpload | null;
}

const initialState: SliceState = { upload: null };

function applyTransition(
  { upload }: SliceState,
  sourceStatuses: UploadState['status'][],
  targetState: UploadState,
): void {
  if (upload && sourceStatuses.includes(upload.state.status)) upload.state = targetState;
}

export const videoUploadSlice = createSlice({
  name: 'videoUpload',
  initialState,
  reducers: {
    recordingSaved(slice, { payload: recording }: PayloadAction<Recording>) {
      slice.upload = { state: { status: 'recorded' }, recording, videoCvId: null, sentBytes: 0 };
    },
    uploadRequested: (slice) => applyTransition(slice, ['recorded', 'failed'], { status: 'waiting' }),
    uploadStarted: (slice) => applyTransition(slice, ['waiting'], { status: 'uploading' }),
    uploadCancelled: (slice) => applyTransition(slice, ['waiting', 'uploading'], { status: 'recorded' }),
    uploadProgressed({ upload }, { payload }: PayloadAction<{ videoCvId: string; sentBytes: number }>) {
      if (upload?.state.status === 'uploading') Object.assign(upload, payload);
    },
    uploadFailed: (slice, { payload: reason }: PayloadAction<UploadFailureReason>) =>
      applyTransition(slice, ['uploading', 'processing'], { status: 'failed', reason }),
    processingStarted: (slice) => applyTransition(slice, ['uploading'], { status: 'processing' }),
    processingFailed(slice, { payload: reason }: PayloadAction<ProcessingFailureReason>) {
      applyTransition(slice, ['processing'], { status: 'failed', reason });
      // The server has deleted the bytes, so a retry starts a new upload.
      if (slice.upload) Object.assign(slice.upload, { videoCvId: null, sentBytes: 0 });
    },
    processingFinished: () => initialState,
    recordingDiscarded: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      // signedIn also follows each launch, when a stored `uploading` has no request in flight.
      .addCase(signedIn, (slice) => applyTransition(slice, ['uploading'], { status: 'waiting' }))
      .addCase(connectionLost, (slice) =>
        applyTransition(slice, ['uploading'], { status: 'failed', reason: 'connection_lost' }),
      )
      // The system closes a suspended app's connections, so appFocused also restores one.
      .addMatcher(isAnyOf(connectionRestored, appFocused, signedIn), ({ upload }) => {
        if (upload?.state.status === 'failed' && upload.state.reason === 'connection_lost') {
          upload.state = { status: 'waiting' };
        }
      }),
  selectors: {
    selectVideoUpload: (slice) => slice.upload,
  },
});

export const {
  recordingSaved,
  recordingDiscarded,
  uploadRequested,
  uploadStarted,
  uploadCancelled,
  uploadProgressed,
  uploadFailed,
  processingStarted,
  processingFailed,
  processingFinished,
} = videoUploadSlice.actions;
export const { selectVideoUpload } = videoUploadSlice.selectors;

export function isValidVideoUpload({ upload }: SliceState): boolean {
  if (upload === null) return true;
  return typeof upload.state?.status === 'string' && typeof upload.recording?.fileName === 'string';
}
