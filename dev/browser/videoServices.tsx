import { Image } from 'expo-image';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { createApiError } from '../../src/services/api/apiError';
import type { CameraPermissions, CameraPreviewProps } from '../../src/services/camera';
import type { ChunkRequest, ChunkResponse } from '../../src/services/chunkUploader';
import type { Services } from '../../src/services/services';
import { devSettings } from '../settings';
import { STORAGE_KEYS } from '../storageKeys';

const VIDEO_URL = `${devSettings.apiUrl}/dev/media/sample-video-cv.mp4`;
const POSTER_URL = `${devSettings.apiUrl}/dev/media/sample-video-cv.webp`;
const RECORDING_BYTES = 4 * 1024 * 1024;

function SamplePreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const resolveRecordingRef = useRef<(uri: string) => void>(undefined);
  useImperativeHandle(ref, () => ({
    recordVideo: () => new Promise((resolve) => (resolveRecordingRef.current = resolve)),
    stopRecording: () => resolveRecordingRef.current?.(VIDEO_URL),
  }));
  useEffect(() => onReady(), [onReady]);

  return <Image accessibilityLabel="" source={POSTER_URL} style={StyleSheet.absoluteFill} />;
}

async function getPermissions(): Promise<CameraPermissions> {
  const isCameraGranted = localStorage.getItem(STORAGE_KEYS.cameraPermission) !== 'denied';
  return { isCameraGranted, isMicrophoneGranted: true };
}

/** Pads the sample video with an MP4 `free` box, so that its upload takes several chunks. */
async function loadRecording(): Promise<Blob> {
  const video = await (await fetch(VIDEO_URL)).blob();
  const padding = new Uint8Array(RECORDING_BYTES - video.size);
  new DataView(padding.buffer).setUint32(0, padding.length);
  padding.set(new TextEncoder().encode('free'), 4);
  return new Blob([video, padding]);
}

async function uploadChunk({
  url,
  headers,
  startOffset,
  endOffset,
  signal,
}: ChunkRequest): Promise<ChunkResponse> {
  try {
    const body = (await loadRecording()).slice(startOffset, endOffset);
    const response = await fetch(url, { method: 'PUT', headers, body, signal });
    return { status: response.status, bodyText: await response.text() };
  } catch (error) {
    throw createApiError({ kind: 'network', message: String(error) });
  }
}

/** Every recording in a browser is the development server's sample video. */
export const browserVideoServices = {
  camera: { Preview: SamplePreview, getPermissions, requestPermissions: getPermissions },
  recordingStorage: {
    saveFile: async () => ({ fileName: 'sample-video-cv.mp4', sizeBytes: RECORDING_BYTES }),
    getFileUri: () => VIDEO_URL,
    hasFile: () => true,
    deleteAllFiles: () => undefined,
  },
  chunkUploader: { uploadChunk },
  posterGenerator: { generatePoster: async () => POSTER_URL },
} satisfies Partial<Services>;
