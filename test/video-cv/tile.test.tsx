import { screen } from '@testing-library/react-native';

import { buildProfile, buildVideoCv, device, openTab, pressButton } from '../support';
import { advanceSeconds, getTile, openProfile, openRecorder, recordVideo } from './support';

async function uploadReplacement() {
  const app = await openProfile({ data: { videoCvs: [buildVideoCv({ durationSec: 58 })] } });
  await pressButton('Record again');
  await recordVideo(7);
  await pressButton('Upload');
  return app;
}

it('shows a ready video with its duration and poster frame', async () => {
  const video = buildVideoCv({ durationSec: 58 });

  const { services } = await openProfile({ data: { videoCvs: [video] } });

  expect(getTile().getByText(/^58 seconds\./)).toBeOnTheScreen();
  expect(getTile().getByTestId('video-poster')).toBeOnTheScreen();
  expect(services.posterGenerator.generatePoster.mock.calls).toEqual([[video.playbackUrl]]);
});

it('shows Ready after an offline launch', async () => {
  const video = buildVideoCv();
  const { relaunchApp } = await openProfile({
    data: { videoCvs: [video], profile: buildProfile({ videoCvId: video.id }) },
  });
  device.setOnline(false);

  await relaunchApp();
  await openTab('Profile');

  expect(getTile().getByText('Ready')).toBeOnTheScreen();
});

it('replaces the ready video only when the new one is ready', async () => {
  const { server } = await uploadReplacement();
  expect(getTile().getByText(/^58 seconds\. This video stays/)).toBeOnTheScreen();

  server.finishProcessing();
  await advanceSeconds(1);

  expect(getTile().getByText(/^7 seconds\./)).toBeOnTheScreen();
  expect(getTile().queryByText('New video')).toBeNull();
});

it.each([
  ['not_a_video', 'This recording is damaged and can’t be played.', 'Record again'],
  ['too_long', 'This recording is longer than 60 seconds.', 'Record again'],
  ['processing_error', 'We couldn’t prepare your video. Retry to send it again.', 'Retry'],
] as const)('explains %s beside the ready video', async (failureReason, message, actionName) => {
  const { server } = await uploadReplacement();

  server.failProcessing(failureReason);
  await advanceSeconds(1);

  expect(getTile().getByText(message)).toBeOnTheScreen();
  expect(getTile().getByRole('button', { name: actionName })).toBeOnTheScreen();
  expect(getTile().getByText('Ready')).toBeOnTheScreen();
});

it('opens the camera from a rejected recording', async () => {
  const { server } = await uploadReplacement();
  server.failProcessing('not_a_video');
  await advanceSeconds(1);

  await pressButton('Record again');

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

it('disables Cancel once the server has every byte', async () => {
  const { api } = await openRecorder();
  await recordVideo();
  api.delayResponses('POST /video-cv/{id}/complete');

  await pressButton('Upload');

  expect(screen.getByRole('button', { name: 'Cancel upload' })).toBeDisabled();
});

it('cancels an upload in progress and keeps the recording', async () => {
  const { api } = await openRecorder();
  await recordVideo();
  api.delayResponses('PUT /video-cv/{id}/chunk');
  await pressButton('Upload');
  await pressButton('Close');
  expect(getTile().getByRole('progressbar', { name: 'Upload progress' })).toBeOnTheScreen();

  await pressButton('Cancel upload');

  expect(getTile().getByText('Not uploaded')).toBeOnTheScreen();
});

it('retries a failed upload', async () => {
  const { server } = await openRecorder();
  await recordVideo();
  server.setMidpointFault('lostRequest');
  await pressButton('Upload');
  await pressButton('Close');
  await pressButton('Keep for later');

  await pressButton('Retry');

  expect(getTile().getByText('Processing')).toBeOnTheScreen();
});

it('reopens the preview of a recording after a restart', async () => {
  const { relaunchApp } = await openRecorder();
  await recordVideo();
  await relaunchApp();
  await openTab('Profile');

  await pressButton('Review and upload');

  expect(screen.getByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
});
