import { signOut } from '../../src/store/sessionThunks';
import { discardRecording, saveRecording } from '../../src/store/video-cv/recordingThunks';
import { selectVideoUpload, uploadCancelled, uploadRequested } from '../../src/store/video-cv/uploadSlice';
import { buildProblem, device, USER_ID } from '../support';
import { RECORDING_BYTES } from '../support/fakeVideoServices';
import { flushPromises } from '../support/flushPromises';
import { launchStore } from '../support/launchStore';
import { addUploadHandlers, MIDPOINT_OFFSET } from './support';

const CHUNK_ROUTE = 'PUT /video-cv/{id}/chunk';
const STATE_ROUTE = 'GET /video-cv/{id}';

async function advanceSeconds(durationSec: number) {
  await jest.advanceTimersByTimeAsync(durationSec * 1000);
  await flushPromises();
}

async function launchWithRecording(sizeBytes = RECORDING_BYTES) {
  jest.useFakeTimers();
  const app = await launchStore({}, []);
  const server = addUploadHandlers(app.api);
  app.services.recordingStorage.fileNames.add('take.mov');
  app.services.recordingStorage.saveFile.mockResolvedValue({ fileName: 'take.mov', sizeBytes });
  await app.runThunk(saveRecording('file:///cache/take.mov', 42));

  return {
    ...app,
    server,
    getUpload: () => selectVideoUpload(app.getState()),
    requestUpload: () => app.runThunk((dispatch) => dispatch(uploadRequested())),
  };
}

describe('sending', () => {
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
});

describe('failures', () => {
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
});

describe('resuming', () => {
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
});

describe('processing', () => {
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
});

describe('clean-up', () => {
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
});
