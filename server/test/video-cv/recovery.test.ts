import { Readable } from 'node:stream';
import { describe, expect, it, vi } from 'vitest';
import { MAX_PROCESSING_ATTEMPT_COUNT, processVideoCv } from '../../src/video-cv/processing-service.ts';
import { createVideoCvTasks, PROCESSING_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '../../src/video-cv/tasks.ts';
import { generateStorageKey } from '../../src/video-cv/video-storage.ts';
import { requestAs } from '../support/client.ts';
import {
  clock,
  deleteQueuedTasks,
  dependencies,
  runScheduledTask,
  runTasks,
  videoStorage,
} from '../support/server.ts';
import { retryTasks } from '../support/task-retries.ts';
import {
  getSignedUrl,
  getVideo,
  listVideos,
  putChunk,
  RECORDING,
  startUpload,
  uploadReadyVideo,
  uploadVideo,
} from '../support/videos.ts';
import { user } from './setup.ts';

/** Processes the video, and runs `interrupt` between remuxing it and writing the result. */
function processWithInterruption(id: string, interrupt: () => Promise<unknown>) {
  const writeFile: typeof videoStorage.writeFile = async (key, content) => {
    await interrupt();
    return videoStorage.writeFile(key, content);
  };
  return processVideoCv(
    { ...dependencies, videoStorage: { ...videoStorage, writeFile } },
    { id, userId: user.id },
  );
}

describe('storage faults', () => {
  it.each(['readFile', 'writeFile'] as const)('retries processing after %s fails', async (methodName) => {
    const id = await uploadVideo(user);
    vi.spyOn(videoStorage, methodName).mockRejectedValueOnce(new Error('Input/output error'));

    expect(await runTasks()).toHaveLength(1);
    await retryTasks();

    expect((await getVideo(user, id)).state).toBe('ready');
  });

  it('fails with processing_error after the last attempt', async () => {
    const id = await uploadVideo(user);
    vi.spyOn(videoStorage, 'writeFile').mockRejectedValue(new Error('No space left on device'));

    for (let count = 0; count <= MAX_PROCESSING_ATTEMPT_COUNT; count++) await retryTasks();

    expect(await getVideo(user, id)).toMatchObject({ state: 'failed', failureReason: 'processing_error' });
  });

  it('removes the partial file of a killed writer', async () => {
    const id = await uploadVideo(user);
    const partialKey = generateStorageKey({ id, userId: user.id });
    await videoStorage.writeFile(partialKey, Readable.from(Buffer.alloc(10)));

    await runTasks();

    expect(videoStorage.listKeys(user.id)).not.toContain(partialKey);
  });
});

describe('during processing', () => {
  it('leaves no file when the account is deleted', async () => {
    await processWithInterruption(await uploadVideo(user), async () => {
      await requestAs(user).delete('/me');
      await runTasks();
    });

    expect(videoStorage.listKeys(user.id)).toEqual([]);
  });

  it('keeps the old video when the new one is cancelled', async () => {
    const oldVideo = await uploadReadyVideo(user);
    const id = await uploadVideo(user);

    await processWithInterruption(id, () => requestAs(user).delete(`/video-cv/${id}`));

    expect(await listVideos(user)).toEqual([oldVideo]);
  });

  it('keeps one playable file when another instance finishes first', async () => {
    const id = await uploadVideo(user);

    await processWithInterruption(id, runTasks);

    expect(videoStorage.listKeys(user.id)).toHaveLength(1);
    expect((await getSignedUrl((await getVideo(user, id)).playbackUrl)).status).toBe(200);
  });

  it('postpones a second video', async () => {
    const firstVideo = { id: await uploadVideo(user), userId: user.id };
    const secondVideo = { id: await uploadVideo(user), userId: user.id };
    const tasks = createVideoCvTasks(dependencies);
    const addJob = vi.fn();

    await Promise.all([firstVideo, secondVideo].map((video) => tasks.process_video_cv(video, { addJob })));

    expect(addJob).toHaveBeenCalledExactlyOnceWith('process_video_cv', secondVideo, expect.anything());
  });
});

describe('scheduled tasks', () => {
  it.each([
    [PROCESSING_TIMEOUT_MS - 1, 'processing'],
    [PROCESSING_TIMEOUT_MS, 'ready'],
  ])('%i ms after its worker was killed, a video is %s', async (elapsedMs, expectedState) => {
    const id = await uploadVideo(user);
    await deleteQueuedTasks();

    clock.advance(elapsedMs);
    await runScheduledTask('retry_stuck_video_cvs');

    expect((await getVideo(user, id)).state).toBe(expectedState);
  });

  it('removes an abandoned upload and its chunks', async () => {
    await putChunk(user, await startUpload(user), 0, RECORDING).expect(200);

    clock.advance(UPLOAD_TIMEOUT_MS);
    await runScheduledTask('purge_abandoned_uploads');

    expect(await listVideos(user)).toEqual([]);
    expect(videoStorage.listKeys(user.id)).toEqual([]);
  });

  it('keeps a ready video, and an old upload with a recent chunk', async () => {
    await uploadReadyVideo(user);
    const id = await startUpload(user);
    clock.advance(UPLOAD_TIMEOUT_MS);
    await putChunk(user, id, 0, Buffer.alloc(100));

    await runScheduledTask('purge_abandoned_uploads');

    expect(await listVideos(user)).toMatchObject([{ state: 'uploading' }, { state: 'ready' }]);
  });
});
