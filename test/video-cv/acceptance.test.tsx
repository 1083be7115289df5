import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { pressButton } from '../support';
import { advanceSeconds, getTile, openProfile, openRecorder, recordVideo, startRecording } from './support';

it('acceptance 7: recording ends at 60 seconds and the preview opens', async () => {
  await openRecorder();
  await startRecording();
  await advanceSeconds(59);
  expect(screen.getByText('0:01')).toBeOnTheScreen();

  await advanceSeconds(1);

  expect(screen.getByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  expect(screen.getByText(/^60 seconds\./)).toBeOnTheScreen();
});

it('acceptance 8: a connection lost at 50% fails the upload, and Retry makes the tile ready', async () => {
  const { server } = await openRecorder();
  await recordVideo();
  server.setMidpointFault('lostRequest');

  await pressButton('Upload');
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue({ now: 50 });

  await pressButton('Retry');
  server.finishProcessing();
  await advanceSeconds(1);

  expect(getTile().getByText('Ready')).toBeOnTheScreen();
  expect(server.getSentOffsetsMib()).toEqual([0, 1, 2, 2, 3]);
});

it('acceptance 9: a denied camera shows an explanation and Open settings', async () => {
  const { services } = await openProfile();
  services.camera.permissions.isCameraGranted = false;

  await pressButton('Record video CV');
  await pressButton('Open settings');

  expect(screen.getByText('Allow camera access')).toBeOnTheScreen();
  expect(screen.getByText(/needs your camera and microphone/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
