import axios from 'axios';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createApiError } from '../../src/services/api/apiError';
import type { CameraPreviewProps } from '../../src/services/camera';
import type { ChunkRequest } from '../../src/services/chunkUploader';

export const RECORDING_BYTES = 4 * 1024 * 1024;

function createFakeCamera() {
  const permissions = { isCameraGranted: true, isMicrophoneGranted: true };
  let resolveRecording = (_uri: string) => {};
  const handle = {
    recordVideo: jest.fn(
      (_maxDurationSec: number) => new Promise<string>((resolve) => (resolveRecording = resolve)),
    ),
    stopRecording: jest.fn(() => resolveRecording('file:///cache/recording.mov')),
  };

  function Preview({ ref, ...props }: CameraPreviewProps) {
    const { onReady } = props;
    useImperativeHandle(ref, () => handle);
    useEffect(() => onReady(), [onReady]);
    return <View testID="camera-preview" {...props} />;
  }

  return {
    ...handle,
    Preview,
    permissions,
    getPermissions: async () => ({ ...permissions }),
    requestPermissions: jest.fn(async () => ({ ...permissions })),
  };
}

function createFakeRecordingStorage() {
  const fileNames = new Set<string>();
  return {
    fileNames,
    saveFile: jest.fn(async (_temporaryUri: string) => {
      fileNames.add('recording.mov');
      return { fileName: 'recording.mov', sizeBytes: RECORDING_BYTES };
    }),
    getFileUri: (fileName: string) => `file:///recordings/${fileName}`,
    hasFile: (fileName: string) => fileNames.has(fileName),
    deleteAllFiles: () => fileNames.clear(),
  };
}

/** Sends the fake API the chunk's offset and size as query parameters, in place of its bytes. */
async function uploadChunk({ url, headers, startOffset, endOffset, signal }: ChunkRequest) {
  const params = { offset: headers['Upload-Offset'], sizeBytes: endOffset - startOffset };
  try {
    const { status, data } = await axios.put<string>(new URL(url).pathname, undefined, {
      headers,
      params,
      signal,
      responseType: 'text',
    });
    return { status, bodyText: data };
  } catch (error) {
    throw createApiError({ kind: 'network', message: String(error) });
  }
}

export function createFakeVideoServices() {
  return {
    camera: createFakeCamera(),
    recordingStorage: createFakeRecordingStorage(),
    chunkUploader: { uploadChunk: jest.fn(uploadChunk) },
    posterGenerator: { generatePoster: jest.fn(async (videoUrl: string) => `${videoUrl}.jpg`) },
  };
}
