import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { type CameraHandle, nativeCamera } from '../../src/services/camera';

const mockCameraView = { recordAsync: jest.fn(), stopRecording: jest.fn() };

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    CameraView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockCameraView);
      return <View testID="camera-view" {...props} />;
    },
    Camera: {
      getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
      getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
      requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
      requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
    },
  };
});

function renderPreview() {
  const ref = createRef<CameraHandle>();
  render(<nativeCamera.Preview ref={ref} facing="front" onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current!;
}

it('configures 720p video at 3 Mbit/s', () => {
  renderPreview();

  expect(screen.getByTestId('camera-view').props).toMatchObject({
    mode: 'video',
    facing: 'front',
    videoQuality: '720p',
    videoBitrate: 3_000_000,
  });
});

it('records H.264 up to the given duration', async () => {
  mockCameraView.recordAsync.mockResolvedValue({ uri: 'file:///cache/take.mov' });

  await expect(renderPreview().recordVideo(60)).resolves.toBe('file:///cache/take.mov');

  expect(mockCameraView.recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
});

it('rejects a recording without a file', async () => {
  mockCameraView.recordAsync.mockResolvedValue(undefined);

  await expect(renderPreview().recordVideo(60)).rejects.toThrow('without a file');
});

it('stops the native recording', () => {
  renderPreview().stopRecording();

  expect(mockCameraView.stopRecording).toHaveBeenCalledTimes(1);
});

it('reads both permissions without a prompt', async () => {
  expect(await nativeCamera.getPermissions()).toEqual({ isCameraGranted: false, isMicrophoneGranted: true });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('requests both permissions', async () => {
  expect(await nativeCamera.requestPermissions()).toEqual({
    isCameraGranted: true,
    isMicrophoneGranted: false,
  });
});
