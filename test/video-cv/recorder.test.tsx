import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useVideoPlayer } from 'expo-video';

import { device, flushUpdates, pressButton } from '../support';
import { advanceSeconds, getTile, openProfile, openRecorder, recordVideo, startRecording } from './support';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const INTERRUPTION_MESSAGE = 'Recording was interrupted. We kept what you had recorded.';

describe('permissions', () => {
  it('names a denied microphone', async () => {
    const { services } = await openProfile();
    services.camera.permissions.isMicrophoneGranted = false;

    await pressButton('Record video CV');

    expect(screen.getByText('Allow microphone access')).toBeOnTheScreen();
  });

  it('opens the camera when the user returns with access granted', async () => {
    const { services } = await openProfile();
    services.camera.permissions.isCameraGranted = false;
    await pressButton('Record video CV');
    device.setAppState('background');
    await flushUpdates();

    services.camera.permissions.isCameraGranted = true;
    device.setAppState('active');
    await flushUpdates();

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    expect(services.camera.requestPermissions).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  it('flips from the front camera to the back camera', async () => {
    await openRecorder();
    expect(screen.getByTestId('camera-preview')).toHaveProp('facing', 'front');

    await pressButton('Flip camera');

    expect(screen.getByTestId('camera-preview')).toHaveProp('facing', 'back');
  });

  it('keeps the screen awake', async () => {
    await openRecorder();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('restarts a camera that failed to start', async () => {
    await openRecorder();
    fireEvent(screen.getByTestId('camera-preview'), 'error');
    expect(screen.getByText('We couldn’t start the camera')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('counts 3, 2, 1 before it records', async () => {
    const { services } = await openRecorder();
    await pressButton('Start recording');

    for (const digit of ['3', '2', '1']) {
      expect(screen.getByTestId('lead-in')).toHaveTextContent(digit);
      expect(services.camera.recordVideo).not.toHaveBeenCalled();
      await advanceSeconds(1);
    }

    expect(services.camera.recordVideo.mock.calls).toEqual([[60]]);
  });

  it('does not record after the lead-in is cancelled', async () => {
    const { services } = await openRecorder();
    await pressButton('Start recording');

    await pressButton('Cancel countdown');
    await advanceSeconds(3);

    expect(services.camera.recordVideo).not.toHaveBeenCalled();
  });

  it('keeps the recording when the app moves to the background', async () => {
    await openRecorder();
    await startRecording();
    await advanceSeconds(12);

    device.setAppState('background');
    await flushUpdates();

    expect(screen.getByText(INTERRUPTION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(/^12 seconds\./)).toBeOnTheScreen();
  });

  it('excludes the time that the app was suspended from the duration', async () => {
    const { services } = await openRecorder();
    const deliverFile = services.camera.stopRecording.getMockImplementation()!;
    services.camera.stopRecording.mockImplementation(() => {});
    await startRecording();
    await advanceSeconds(12);
    device.setAppState('background');
    await flushUpdates();

    await advanceSeconds(60);
    await act(async () => deliverFile());

    expect(screen.getByText(/^12 seconds\./)).toBeOnTheScreen();
  });

  it('keeps a recording that the system ends', async () => {
    const { services } = await openRecorder();
    await startRecording();
    await advanceSeconds(12);

    await act(async () => services.camera.stopRecording());
    await flushUpdates();

    expect(screen.getByText(INTERRUPTION_MESSAGE)).toBeOnTheScreen();
  });

  it('opens the preview when Close is pressed during a recording', async () => {
    await openRecorder();
    await startRecording();
    await advanceSeconds(2);

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  });

  it('reports a recording that fails, and allows another', async () => {
    const { services } = await openRecorder();
    services.camera.recordVideo.mockRejectedValueOnce(new Error('ENOSPC'));

    await startRecording();

    expect(screen.getByText(/We couldn’t save that recording/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('preview', () => {
  it('plays the saved file', async () => {
    await openRecorder();

    await recordVideo();

    expect(useVideoPlayer).toHaveBeenLastCalledWith('file:///recordings/recording.mov', expect.anything());
  });

  it('deletes the take and reopens the camera on a confirmed re-take', async () => {
    const { services } = await openRecorder();
    await recordVideo();

    await pressButton('Re-take');
    await pressButton('Delete and re-take');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    expect(services.recordingStorage.fileNames.size).toBe(0);
  });

  it('returns to Profile when the upload completes', async () => {
    await openRecorder();
    await recordVideo();

    await pressButton('Upload');

    expect(screen.queryByText('Preview')).toBeNull();
    expect(getTile().getByText('Processing')).toBeOnTheScreen();
  });

  it('keeps the recording when the user leaves with Keep for later', async () => {
    await openRecorder();
    await recordVideo();

    await pressButton('Close');
    await pressButton('Keep for later');

    expect(getTile().getByText('Not uploaded')).toBeOnTheScreen();
  });

  it('deletes the recording when the user leaves with Discard recording', async () => {
    const { services } = await openRecorder();
    await recordVideo();

    await pressButton('Close');
    await pressButton('Discard recording');

    expect(getTile().getByText('Record video CV')).toBeOnTheScreen();
    expect(services.recordingStorage.fileNames.size).toBe(0);
  });

  it('leaves without a question while the upload waits for a connection', async () => {
    await openRecorder();
    await recordVideo();
    device.setOnline(false);
    await pressButton('Upload');

    await pressButton('Close');

    expect(getTile().getByText('Waiting')).toBeOnTheScreen();
  });
});
