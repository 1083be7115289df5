import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limits/limiter.ts';
import {
  MAX_CHUNK_BYTES,
  MAX_CHUNK_COUNT,
  MAX_OPEN_UPLOAD_COUNT,
} from '../../src/video-cv/upload-service.ts';
import { requestAs } from '../support/client.ts';
import { getPort } from '../support/loopback.ts';
import { app, database, dependencies, runTasks, videoStorage } from '../support/server.ts';
import { createUser, type TestUser } from '../support/users.ts';
import {
  getVideo,
  listVideos,
  postCompletion,
  putChunk,
  RECORDING,
  startUpload,
  uploadReadyVideo,
} from '../support/videos.ts';
import { user } from './setup.ts';

function postUpload(sizeBytes: number) {
  return requestAs(user).post('/video-cv').send({ sizeBytes, durationSec: 60 });
}

/** Sends half of a 100-byte chunk at offset 0, and returns once the server is writing it. */
async function startSlowChunk(id: string) {
  const writeFile = vi.spyOn(videoStorage, 'writeFile');
  const chunkRequest = createHttpRequest({
    host: '127.0.0.1',
    port: getPort(app),
    method: 'PUT',
    path: `/video-cv/${id}/chunk`,
    headers: {
      ...user.authHeaders,
      'Content-Type': 'application/octet-stream',
      'Content-Length': 100,
      'Upload-Offset': 0,
    },
  });
  chunkRequest.write(Buffer.alloc(50));
  await vi.waitUntil(() => writeFile.mock.calls.length > 0, { timeout: 30_000 });
  return {
    async finish() {
      const [response] = await once(chunkRequest.end(Buffer.alloc(50)), 'response');
      return response.resume().statusCode;
    },
    async disconnect() {
      await Promise.allSettled([once(chunkRequest.destroy(), 'error'), writeFile.mock.results[0].value]);
    },
  };
}

describe('POST /video-cv', () => {
  it('returns an absolute upload URL for a file of 100 MB', async () => {
    const { body } = await postUpload(104_857_600);

    expect(body.uploadUrl).toBe(`${dependencies.publicUrl}/video-cv/${body.id}/chunk`);
  });

  it('returns 400 naming sizeBytes for a larger file', async () => {
    expect((await postUpload(104_857_601)).body).toMatchObject({
      status: 400,
      detail: expect.stringContaining('sizeBytes'),
    });
  });

  it('returns 429 after too many new uploads', async () => {
    for (let count = 0; count < RATE_LIMITS.uploadPerAccount.maxRequestCount; count++)
      await startUpload(user);

    expect((await postUpload(100)).status).toBe(429);
  });

  it('removes the oldest of too many open uploads', async () => {
    const ids = [];
    for (let count = 0; count <= MAX_OPEN_UPLOAD_COUNT; count++) ids.unshift(await startUpload(user));

    expect((await listVideos(user)).map((video) => video.id)).toEqual(ids.slice(0, -1));
  });
});

describe('PUT /video-cv/:id/chunk', () => {
  it.each([0, 99, 101])('returns 409 and changes nothing for offset %i after 100 bytes', async (offset) => {
    const id = await startUpload(user);
    await putChunk(user, id, 0, Buffer.alloc(100));

    const response = await putChunk(user, id, offset, Buffer.alloc(100));

    expect(response.body).toMatchObject({ status: 409, code: 'offset_mismatch' });
    expect((await getVideo(user, id)).uploadedBytes).toBe(100);
  });

  it('accepts a chunk of 8 MiB', async () => {
    const id = await startUpload(user, 2 * MAX_CHUNK_BYTES);

    expect((await putChunk(user, id, 0, Buffer.alloc(MAX_CHUNK_BYTES))).body.uploadedBytes).toBe(
      MAX_CHUNK_BYTES,
    );
  });

  it.each([
    { code: 'body_too_large', sizeBytes: 2 * MAX_CHUNK_BYTES, chunkBytes: MAX_CHUNK_BYTES + 1 },
    { code: 'size_exceeded', sizeBytes: 100, chunkBytes: 101 },
    { code: 'invalid_request', sizeBytes: 100, chunkBytes: 0 },
  ])(
    'rejects $chunkBytes of $sizeBytes bytes with $code and stores nothing',
    async ({ code, sizeBytes, chunkBytes }) => {
      const id = await startUpload(user, sizeBytes);

      const response = await putChunk(user, id, 0, Buffer.alloc(chunkBytes));

      expect(response.body.code).toBe(code);
      expect(videoStorage.listKeys(user.id)).toEqual([]);
    },
  );

  it('limits the number of chunks', async () => {
    const id = await startUpload(user);
    await database.query(`UPDATE video_cvs SET storage_keys = array_fill('key'::text, ARRAY[$1::int])`, [
      MAX_CHUNK_COUNT,
    ]);

    expect((await putChunk(user, id, 0, Buffer.alloc(1))).body.code).toBe('too_many_chunks');
  });

  it('keeps only the first of two writers of one offset to finish', async () => {
    const id = await startUpload(user);
    const slowChunk = await startSlowChunk(id);

    await putChunk(user, id, 0, Buffer.alloc(70)).expect(200);

    expect(await slowChunk.finish()).toBe(409);
    expect((await getVideo(user, id)).uploadedBytes).toBe(70);
    expect(videoStorage.listKeys(user.id)).toHaveLength(1);
  });

  it('holds no database connection while a chunk arrives', async () => {
    const slowChunk = await startSlowChunk(await startUpload(user));

    const busyConnectionCount = database.totalCount - database.idleCount;
    await slowChunk.finish();

    expect(busyConnectionCount).toBe(0);
  });

  it('accepts the same offset after a lost connection', async () => {
    const id = await startUpload(user);
    const slowChunk = await startSlowChunk(id);

    await slowChunk.disconnect();

    expect((await putChunk(user, id, 0, RECORDING)).body.uploadedBytes).toBe(RECORDING.length);
  });

  it('accepts the same offset after a storage error', async () => {
    const id = await startUpload(user);
    vi.spyOn(videoStorage, 'writeFile').mockRejectedValueOnce(new Error('No space left on device'));

    await putChunk(user, id, 0, RECORDING).expect(500);

    expect((await putChunk(user, id, 0, RECORDING)).body.uploadedBytes).toBe(RECORDING.length);
  });

  it('leaves no file when the account is deleted while a chunk arrives', async () => {
    const slowChunk = await startSlowChunk(await startUpload(user));

    await requestAs(user).delete('/me');
    await runTasks();
    await slowChunk.finish();

    expect(videoStorage.listKeys(user.id)).toEqual([]);
  });
});

describe('POST /video-cv/:id/complete', () => {
  it('returns 409 while bytes are missing', async () => {
    const id = await startUpload(user, 100);
    await putChunk(user, id, 0, Buffer.alloc(99));

    expect((await postCompletion(user, id)).body).toMatchObject({ status: 409, code: 'upload_incomplete' });
  });

  it('changes nothing when repeated', async () => {
    const video = await uploadReadyVideo(user);

    expect((await postCompletion(user, video.id)).body).toEqual(video);
  });
});

it.each([
  ['read', (other: TestUser, id: string) => requestAs(other).get(`/video-cv/${id}`)],
  ['delete', (other: TestUser, id: string) => requestAs(other).delete(`/video-cv/${id}`)],
  ['append to', (other: TestUser, id: string) => putChunk(other, id, 0, RECORDING)],
  ['complete', postCompletion],
])("returns 404 for a request to %s another user's video", async (_action, sendRequest) => {
  const id = await startUpload(user);

  const response = await sendRequest(await createUser(), id);

  expect(response.body).toMatchObject({ status: 404, code: 'video_cv_not_found' });
});
