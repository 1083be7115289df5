import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

import { createApiError } from './api/apiError';

const IDLE_TIMEOUT_MS = 30_000;

export interface ChunkRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

export interface ChunkResponse {
  status: number;
  bodyText: string;
}

export interface ChunkUploader {
  /** PUTs a byte range of a file. Resolves for any status; without a response, rejects with a `network` error. */
  uploadChunk(request: ChunkRequest): Promise<ChunkResponse>;
}

function getFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

async function sendFile(
  filePath: string,
  { url, headers, signal, onProgress }: ChunkRequest,
): Promise<ChunkResponse> {
  const task = BlobUtil.config({ timeout: IDLE_TIMEOUT_MS }).fetch(
    'PUT',
    url,
    headers,
    BlobUtil.wrap(filePath),
  );
  const cancelTask = (): void => void task.cancel();
  // On Android, the library's timeout covers connecting and reading, but not writing the body.
  let idleTimeout = setTimeout(cancelTask, IDLE_TIMEOUT_MS);

  function handleProgress(sentBytes: number): void {
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
    onProgress(sentBytes);
  }

  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task.uploadProgress(handleProgress);
    return { status: response.info().status, bodyText: await response.text() };
  } catch (error) {
    throw createApiError({ kind: 'network', message: String(error) });
  } finally {
    clearTimeout(idleTimeout);
    signal.removeEventListener('abort', cancelTask);
  }
}

export const nativeChunkUploader: ChunkUploader = {
  async uploadChunk(request) {
    const { fileUri, startOffset, endOffset, signal } = request;
    // In the recording's directory, so that a chunk left by a killed process is deleted with it.
    const chunkFile = new File(`${fileUri}.${randomUUID()}.chunk`);
    const chunkPath = getFilePath(chunkFile.uri);
    try {
      await BlobUtil.fs.slice(getFilePath(fileUri), chunkPath, startOffset, endOffset);
      if (signal.aborted) throw new Error(`signal was aborted before the chunk at ${startOffset} was sent`);
      return await sendFile(chunkPath, request);
    } finally {
      if (chunkFile.exists) chunkFile.delete();
    }
  },
};
