import { buildProblem, device, USER_ID } from '../../support';
import { RECORDING_BYTES } from '../../support/fakeVideoServices';
import { flushPromises } from '../../support/flushPromises';
import { addUploadHandlers } from '../uploadHandlers';
import { CHUNK_ROUTE, launchWithRecording } from './support';

it('does not resend a chunk whose response was lost', async () => {
  const { server, requestUpload } = await launchWithRecording();
  server.setMidpointFault('lostResponse');
  await requestUpload();

  await requestUpload();

  expect(server.getSentOffsetsMib()).toEqual([0, 1, 2, 3]);
});

it('continues from the server’s offset after offset_mismatch', async () => {
  const { server, requestUpload } = await launchWithRecording();
  server.setMidpointFault('duplicateRequest');

  await requestUpload();

  expect(server.getSentOffsetsMib()).toEqual([0, 1, 2, 3]);
});

it('resumes when the network returns', async () => {
  const { server, requestUpload } = await launchWithRecording();
  server.setMidpointFault('lostRequest');
  await requestUpload();

  device.setOnline(false);
  device.setOnline(true);
  await flushPromises();

  expect(server.getSentOffsetsMib()).toEqual([0, 1, 2, 2, 3]);
});

it('resumes when the app returns to the foreground', async () => {
  const { server, getUpload, requestUpload } = await launchWithRecording();
  server.setMidpointFault('lostRequest');
  device.setAppState('background');
  await requestUpload();

  device.setAppState('active');
  await flushPromises();

  expect(getUpload()?.state).toEqual({ status: 'processing' });
});

it('resumes after an app restart during a chunk', async () => {
  const { api, server, requestUpload, relaunchStore } = await launchWithRecording();
  const deliverResponses = api.delayResponses(CHUNK_ROUTE);
  await requestUpload();

  await relaunchStore();
  deliverResponses();
  await flushPromises();

  expect(server.getSentOffsetsMib()).toEqual([0, 1, 2, 3]);
});

it('resumes after a server restart', async () => {
  const { api, getUpload, requestUpload } = await launchWithRecording();
  const deliverResponses = api.delayResponses(CHUNK_ROUTE);
  await requestUpload();
  api.setHandler(CHUNK_ROUTE, () => buildProblem(503));
  deliverResponses();
  await flushPromises();

  const restartedServer = addUploadHandlers(api);
  await requestUpload();

  expect(restartedServer.getSentOffsetsMib()).toEqual([0, 1, 1, 2, 3]);
  expect(getUpload()?.state).toEqual({ status: 'processing' });
});

it('resumes when the same user signs in after the session expired', async () => {
  const { api, getUpload, requestUpload, signIn } = await launchWithRecording();
  api.setHandler('POST /auth/refresh', () => buildProblem(400, 'invalid_grant'));
  api.auth.expireAccessTokens();
  await requestUpload();
  expect(api.data.videoCvs).toEqual([]);

  await signIn(USER_ID);

  expect(getUpload()?.state).toEqual({ status: 'processing' });
});

it('starts a new upload when the server has purged the partial one', async () => {
  const { api, server, requestUpload } = await launchWithRecording();
  server.setMidpointFault('lostRequest');
  await requestUpload();
  api.data.videoCvs = [];

  await requestUpload();

  expect(api.data.videoCvs).toMatchObject([{ state: 'processing', uploadedBytes: RECORDING_BYTES }]);
});
