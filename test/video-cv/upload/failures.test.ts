import { buildProblem, device } from '../../support';
import { MIDPOINT_OFFSET } from '../uploadHandlers';
import { CHUNK_ROUTE, launchWithRecording } from './support';

it('fails at the confirmed offset when a request is lost', async () => {
  const { server, getUpload, requestUpload } = await launchWithRecording();
  server.setMidpointFault('lostRequest');

  await requestUpload();

  expect(getUpload()).toMatchObject({ state: { reason: 'connection_lost' }, sentBytes: MIDPOINT_OFFSET });
});

it('fails without waiting for a timeout when the device goes offline', async () => {
  const { api, getUpload, requestUpload } = await launchWithRecording();
  api.delayResponses(CHUNK_ROUTE);
  await requestUpload();

  device.setOnline(false);

  expect(getUpload()?.state).toEqual({ status: 'failed', reason: 'connection_lost' });
});

it.each([
  [500, 'server_error'],
  [429, 'rate_limited'],
])('reports status %i as %s', async (status, reason) => {
  const { api, getUpload, requestUpload } = await launchWithRecording();
  api.setHandler('POST /video-cv', () => buildProblem(status));

  await requestUpload();

  expect(getUpload()?.state).toEqual({ status: 'failed', reason });
});

it('rejects a file above 100 MB without a request', async () => {
  const { api, getUpload, requestUpload } = await launchWithRecording(104_857_601);

  await requestUpload();

  expect(getUpload()?.state).toEqual({ status: 'failed', reason: 'too_large' });
  expect(api.getRequests('POST /video-cv')).toEqual([]);
});

it('reports a file that no longer exists', async () => {
  const { services, getUpload, requestUpload } = await launchWithRecording();
  services.recordingStorage.fileNames.clear();

  await requestUpload();

  expect(getUpload()?.state).toEqual({ status: 'failed', reason: 'file_missing' });
});
