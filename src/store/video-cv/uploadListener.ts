import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';

import { toApiError } from '../../services/api/apiError';
import { API_LIMITS } from '../../services/api/limits.generated';
import type { VideoCv } from '../../services/api/types';
import { showToast } from '../../services/toast';
import { videoCvApi } from '../api/videoCvEndpoints';
import { selectIsAppFocused, selectIsOnline } from '../deviceStatus';
import type { RootState } from '../rootReducer';
import { selectSignedInUserId, userDataCleared } from '../sessionSlice';
import type { ThunkExtra } from '../thunkExtra';
import type { AppDispatch, AppStartListening } from '../types';
import { sendRecording } from './sendRecording';
import {
  processingFailed,
  processingFinished,
  processingStarted,
  recordingDiscarded,
  selectVideoUpload,
  uploadFailed,
  type UploadFailureReason,
  uploadProgressed,
  uploadStarted,
  type UploadState,
  type VideoUpload,
} from './uploadSlice';

const INITIAL_POLL_DELAY_MS = 1000;
const MAX_POLL_DELAY_MS = 8000;

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, ThunkExtra>;

/** Returns the upload unless its work must pause. */
function selectRunnableUpload(state: RootState): VideoUpload | null {
  if (selectSignedInUserId(state) === null || !selectIsOnline(state)) return null;
  const upload = selectVideoUpload(state);
  return upload?.state.status === 'processing' && !selectIsAppFocused(state) ? null : upload;
}

function getFailureReason(error: unknown): UploadFailureReason {
  const { kind, status } = toApiError(error);
  if (kind === 'network') return 'connection_lost';
  return status === 429 ? 'rate_limited' : 'server_error';
}

async function runUpload(
  upload: VideoUpload,
  { dispatch, extra, pause, signal }: ListenerApi,
): Promise<void> {
  const { fileName, sizeBytes } = upload.recording;
  const onProgress = (videoCvId: string, sentBytes: number): void =>
    void dispatch(uploadProgressed({ videoCvId, sentBytes }));

  if (sizeBytes === 0 || !extra.services.recordingStorage.hasFile(fileName)) {
    dispatch(uploadFailed('file_missing'));
  } else if (sizeBytes > API_LIMITS.VideoCvInput.sizeBytes.maximum) {
    dispatch(uploadFailed('too_large'));
  } else {
    await pause(sendRecording(upload, { ...extra, signal, onProgress }));
    dispatch(processingStarted());
  }
}

async function waitUntilProcessed(
  { videoCvId }: VideoUpload,
  { delay, extra, signal }: ListenerApi,
): Promise<VideoCv> {
  for (let delayMs = INITIAL_POLL_DELAY_MS; ; delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS)) {
    try {
      const video = await extra.apiClient.sendRequest<VideoCv>({ url: `/video-cv/${videoCvId}`, signal });
      if (video.state !== 'processing') return video;
    } catch (error) {
      // The server has the whole file, so a transient error only postpones the result.
      if (toApiError(error).kind === 'rejected') throw error;
    }
    await delay(delayMs);
  }
}

async function pollProcessing(upload: VideoUpload, listenerApi: ListenerApi): Promise<void> {
  const { dispatch, extra } = listenerApi;
  const video = await waitUntilProcessed(upload, listenerApi);
  if (video.failureReason) {
    dispatch(processingFailed(video.failureReason));
    return;
  }

  // Updated first, so that the previous video does not reappear during the refetch.
  dispatch(videoCvApi.util.updateQueryData('listVideoCvs', undefined, () => [video]));
  dispatch(videoCvApi.util.invalidateTags(['VideoCvs', 'Profile']));
  dispatch(processingFinished());
  extra.services.haptics.playSuccess();
  showToast('Your video CV is ready');
}

/** Runs the work of the upload's current status, and aborts it when that status ends. */
export function addVideoUploadListener(startListening: AppStartListening): void {
  let runningStatus: UploadState['status'] | undefined;

  startListening({
    predicate: (_action, state) => selectRunnableUpload(state)?.state.status !== runningStatus,
    async effect(_action, listenerApi) {
      const { cancelActiveListeners, dispatch, getState, signal } = listenerApi;
      const upload = selectRunnableUpload(getState());
      const status = upload?.state.status;
      runningStatus = status;
      cancelActiveListeners();
      if (!upload) return;

      try {
        if (status === 'waiting') dispatch(uploadStarted());
        if (status === 'uploading') await runUpload(upload, listenerApi);
        if (status === 'processing') await pollProcessing(upload, listenerApi);
      } catch (error) {
        if (!signal.aborted) dispatch(uploadFailed(getFailureReason(error)));
      }
    },
  });

  startListening({
    matcher: isAnyOf(processingFinished, recordingDiscarded, userDataCleared),
    effect: (_action, { extra }) => extra.services.recordingStorage.deleteAllFiles(),
  });
}
