import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { createMemoryVideoStorage } from '../../dev/memory-video-storage.ts';
import { createFileVideoStorage } from '../../src/video-cv/file-video-storage.ts';
import { generateStorageKey, type VideoStorage } from '../../src/video-cv/video-storage.ts';

const mediaDirectory = await mkdtemp(join(tmpdir(), 'graddeck-media-'));
const fileStorage = createFileVideoStorage(mediaDirectory);

afterAll(() => rm(mediaDirectory, { recursive: true }));

function generateVideo() {
  return { id: randomUUID(), userId: randomUUID() };
}

async function writeSample(storage: VideoStorage, video = generateVideo()) {
  const key = generateStorageKey(video);
  await storage.writeFile(key, Readable.from([Buffer.from('01234'), Buffer.from('56789')]));
  return key;
}

describe.each([
  ['file storage', fileStorage],
  ['memory storage', createMemoryVideoStorage()],
])('%s', (_name, storage) => {
  it('reads an inclusive range', async () => {
    const key = await writeSample(storage);

    expect(await text(await storage.readFile(key, { start: 3, end: 6 }))).toBe('3456');
  });

  it('leaves no file after a failed write', async () => {
    const key = generateStorageKey(generateVideo());
    async function* generateContent() {
      yield Buffer.from('01234');
      throw new Error('Connection lost');
    }

    await expect(storage.writeFile(key, generateContent())).rejects.toThrow('Connection lost');

    await expect(storage.getFileSize(key)).rejects.toThrow();
  });

  it("deletes a video's files except the retained ones", async () => {
    const video = generateVideo();
    const retainedKey = await writeSample(storage, video);
    const otherKey = await writeSample(storage, video);

    await storage.deleteVideoFiles(video, [retainedKey]);

    expect(await storage.getFileSize(retainedKey)).toBe(10);
    await expect(storage.getFileSize(otherKey)).rejects.toThrow();
  });

  it("deletes one user's files and no other's", async () => {
    const video = generateVideo();
    const key = await writeSample(storage, video);
    const otherUserKey = await writeSample(storage);

    await storage.deleteUserFiles(video.userId);

    await expect(storage.getFileSize(key)).rejects.toThrow();
    expect(await storage.getFileSize(otherUserKey)).toBe(10);
  });

  it('accepts the deletion of a video that has no files', async () => {
    await expect(storage.deleteVideoFiles(generateVideo(), [])).resolves.toBeUndefined();
  });
});

it('leaves no directory of a deleted user', async () => {
  const video = generateVideo();
  await writeSample(fileStorage, video);

  await fileStorage.deleteUserFiles(video.userId);

  expect(await readdir(mediaDirectory)).not.toContain(video.userId);
});
