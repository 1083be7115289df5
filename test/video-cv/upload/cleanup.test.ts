import { signOut } from '../../../src/store/sessionThunks';
import { discardRecording } from '../../../src/store/video-cv/recordingThunks';
import { advanceSeconds } from '../support';
import { CHUNK_ROUTE, launchWithRecording } from './support';

it('keeps the local file until the video is ready', async () => {
  const { server, services, requestUpload } = await launchWithRecording();
  await requestUpload();
  expect(services.recordingStorage.fileNames.size).toBe(1);

  server.finishProcessing();
  await advanceSeconds(1);

  expect(services.recordingStorage.fileNames.size).toBe(0);
});

it('deletes a discarded recording from the device and the server', async () => {
  const { api, server, services, requestUpload, runThunk } = await launchWithRecording();
  server.setMidpointFault('lostRequest');
  await requestUpload();

  await runThunk(discardRecording());

  expect(services.recordingStorage.fileNames.size).toBe(0);
  expect(api.data.videoCvs).toEqual([]);
});

it('removes an upload in progress at sign-out', async () => {
  const { api, services, getUpload, requestUpload, runThunk } = await launchWithRecording();
  api.delayResponses(CHUNK_ROUTE);
  await requestUpload();

  await runThunk(signOut());

  expect(services.chunkUploader.uploadChunk.mock.calls[0][0].signal.aborted).toBe(true);
  expect(services.recordingStorage.fileNames.size).toBe(0);
  expect(getUpload()).toBeNull();
});
