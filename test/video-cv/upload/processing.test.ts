import { buildProblem, device } from '../../support';
import { advanceSeconds } from '../support';
import { launchWithRecording } from './support';

const STATE_ROUTE = 'GET /video-cv/{id}';

it('stops polling once the video is ready', async () => {
  const { api, server, getUpload, requestUpload } = await launchWithRecording();
  await requestUpload();

  server.finishProcessing();
  await advanceSeconds(60);

  expect(getUpload()).toBeNull();
  expect(api.getRequests(STATE_ROUTE)).toHaveLength(2);
});

it('does not poll in the background', async () => {
  const { api, requestUpload } = await launchWithRecording();
  await requestUpload();

  device.setAppState('background');
  await advanceSeconds(60);

  expect(api.getRequests(STATE_ROUTE)).toHaveLength(1);
});

it('keeps polling after a server error', async () => {
  const { api, server, getUpload, requestUpload } = await launchWithRecording();
  api.setHandler(STATE_ROUTE, () => buildProblem(500));
  await requestUpload();

  api.resetHandler(STATE_ROUTE);
  server.finishProcessing();
  await advanceSeconds(1);

  expect(getUpload()).toBeNull();
});

it('reads the result after an app restart', async () => {
  const { server, getUpload, requestUpload, relaunchStore } = await launchWithRecording();
  await requestUpload();
  server.failProcessing('too_long');

  await relaunchStore();

  expect(getUpload()?.state).toEqual({ status: 'failed', reason: 'too_long' });
});

it('sends the whole file again on Retry after processing_error', async () => {
  const { server, requestUpload } = await launchWithRecording();
  await requestUpload();
  server.failProcessing('processing_error');
  await advanceSeconds(1);

  await requestUpload();

  expect(server.getSentOffsetsMib()).toEqual([0, 1, 2, 3, 0, 1, 2, 3]);
});
