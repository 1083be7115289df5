import { toApiError } from '../../services/api/apiError';
import { parseResponse } from '../../services/api/parseResponse';
import type { VideoCv, VideoCvInput } from '../../services/api/types';
import type { ThunkExtra } from '../thunkExtra';
import type { VideoUpload } from './uploadSlice';

/** The most that a lost connection makes the device send again. */
const CHUNK_BYTES = 1024 * 1024;

type ServerUpload = Pick<VideoCv, 'id' | 'uploadedBytes'>;

interface SendOptions extends ThunkExtra {
  signal: AbortSignal;
  onProgress: (videoCvId: string, sentBytes: number) => void;
}

/** Sends the bytes that the server lacks, then completes the upload. Every step is safe to repeat. */
export async function sendRecording(
  { recording, videoCvId }: VideoUpload,
  { apiClient, services, signal, onProgress }: SendOptions,
): Promise<void> {
  async function createUpload(): Promise<ServerUpload> {
    const data: VideoCvInput = { sizeBytes: recording.sizeBytes, durationSec: recording.durationSec };
    const { id } = await apiClient.sendRequest<{ id: string }>({
      method: 'POST',
      url: '/video-cv',
      data,
      signal,
    });
    return { id, uploadedBytes: 0 };
  }

  async function resumeUpload(id: string): Promise<ServerUpload> {
    try {
      return await apiClient.sendRequest<VideoCv>({ url: `/video-cv/${id}`, signal });
    } catch (error) {
      // The server purges abandoned uploads.
      if (toApiError(error).code === 'video_cv_not_found') return createUpload();
      throw error;
    }
  }

  async function sendNextChunk({ id, uploadedBytes }: ServerUpload): Promise<ServerUpload> {
    try {
      return await apiClient.sendWithAccessToken(async (accessToken) => {
        const { status, bodyText } = await services.chunkUploader.uploadChunk({
          url: `${services.apiUrl}/video-cv/${id}/chunk`,
          headers: {
            Authorization: `Bearer ${accessToken}`,
            'Content-Type': 'application/octet-stream',
            'Upload-Offset': String(uploadedBytes),
          },
          fileUri: services.recordingStorage.getFileUri(recording.fileName),
          startOffset: uploadedBytes,
          endOffset: Math.min(uploadedBytes + CHUNK_BYTES, recording.sizeBytes),
          signal,
          onProgress: (sentBytes) => onProgress(id, uploadedBytes + sentBytes),
        });
        return parseResponse<VideoCv>(status, bodyText);
      });
    } catch (error) {
      // An earlier request for this range was stored after the offset was read.
      if (toApiError(error).code === 'offset_mismatch') return resumeUpload(id);
      throw error;
    }
  }

  let upload = videoCvId === null ? await createUpload() : await resumeUpload(videoCvId);
  onProgress(upload.id, upload.uploadedBytes);
  while (upload.uploadedBytes < recording.sizeBytes) {
    upload = await sendNextChunk(upload);
    onProgress(upload.id, upload.uploadedBytes);
  }
  await apiClient.sendRequest({ method: 'POST', url: `/video-cv/${upload.id}/complete`, signal });
}
