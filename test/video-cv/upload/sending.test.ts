import { uploadCancelled } from '../../../src/store/video-cv/uploadSlice';
import { device } from '../../support';
import { flushPromises } from '../../support/flushPromises';
import { CHUNK_ROUTE, launchWithRecording } from './support';

it('declares the size and duration', async () => {
  const { api, requestUpload } = await launchWithRecording(2_500_000);

  await requestUpload();

  expect(api.getRequests('POST /video-cv')).toMatchObject([
    { body: { sizeBytes: 2_500_000, durationSec: 42 } },
  ]);
});

it.each([1, 1_048_576, 1_048_577, 104_857_600])('sends every byte of a %i-byte file', async (sizeBytes) => {
  const { api, requestUpload } = await launchWithRecording(sizeBytes);

  await requestUpload();

  expect(api.data.videoCvs).toMatchObject([{ state: 'processing', uploadedBytes: sizeBytes }]);
});

it('counts the bytes of a chunk in flight as progress', async () => {
  const { api, services, getUpload, requestUpload } = await launchWithRecording();
  api.delayResponses(CHUNK_ROUTE);
  await requestUpload();

  services.chunkUploader.uploadChunk.mock.calls[0][0].onProgress(4096);

  expect(getUpload()?.sentBytes).toBe(4096);
});

it('waits offline, then starts by itself', async () => {
  const { getUpload, requestUpload } = await launchWithRecording();
  device.setOnline(false);
  await requestUpload();
  expect(getUpload()?.state).toEqual({ status: 'waiting' });

  device.setOnline(true);
  await flushPromises();

  expect(getUpload()?.state).toEqual({ status: 'processing' });
});

it('refreshes an access token that expires between chunks', async () => {
  const { api, getUpload, requestUpload } = await launchWithRecording();
  const deliverResponses = api.delayResponses(CHUNK_ROUTE);
  await requestUpload();

  api.auth.expireAccessTokens();
  deliverResponses();
  await flushPromises();

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(getUpload()?.state).toEqual({ status: 'processing' });
});

it('sends no further chunk after Cancel', async () => {
  const { api, server, getUpload, requestUpload, runThunk } = await launchWithRecording();
  const deliverResponses = api.delayResponses(CHUNK_ROUTE);
  await requestUpload();

  await runThunk((dispatch) => dispatch(uploadCancelled()));
  deliverResponses();
  await flushPromises();

  expect(server.getSentOffsetsMib()).toEqual([0]);
  expect(getUpload()?.state).toEqual({ status: 'recorded' });
});
