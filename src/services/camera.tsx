import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ComponentType, type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** About 23 MB a minute. The default 1080p can exceed the 100 MB upload limit. */
const VIDEO_BITS_PER_SEC = 3_000_000;

export type CameraFacing = 'front' | 'back';

export interface CameraPermissions {
  isCameraGranted: boolean;
  isMicrophoneGranted: boolean;
}

export interface CameraHandle {
  /** Resolves to a temporary file's URI after `stopRecording`, `maxDurationSec` or an interruption. */
  recordVideo(maxDurationSec: number): Promise<string>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Reads the system permissions without prompting. */
  getPermissions(): Promise<CameraPermissions>;
  requestPermissions(): Promise<CameraPermissions>;
}

function NativeCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationSec) {
      // iOS ignores videoBitrate unless codec is set.
      const video = await viewRef.current?.recordAsync({ maxDuration: maxDurationSec, codec: 'avc1' });
      if (!video) throw new Error('recordAsync resolved without a file');
      return video.uri;
    },
    stopRecording: () => viewRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={viewRef}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SEC}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  Preview: NativeCameraPreview,
  getPermissions: async () => ({
    isCameraGranted: (await ExpoCamera.getCameraPermissionsAsync()).granted,
    isMicrophoneGranted: (await ExpoCamera.getMicrophonePermissionsAsync()).granted,
  }),
  // Sequential, because the system shows one prompt at a time.
  requestPermissions: async () => ({
    isCameraGranted: (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    isMicrophoneGranted: (await ExpoCamera.requestMicrophonePermissionsAsync()).granted,
  }),
};
