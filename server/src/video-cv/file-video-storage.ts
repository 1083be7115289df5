import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getVideoKeyPrefix, type VideoStorage } from './video-storage.ts';

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createFileVideoStorage(mediaDirectory: string): VideoStorage {
  const getPath = (key: string): string => join(mediaDirectory, key);
  const deletePath = (key: string): Promise<void> => rm(getPath(key), { recursive: true, force: true });
  const getFileSize = async (key: string): Promise<number> => (await stat(getPath(key))).size;

  return {
    async writeFile(key, content) {
      const filePath = getPath(key);
      const videoDirectory = dirname(filePath);
      await mkdir(videoDirectory, { recursive: true, mode: 0o700 });
      try {
        await writeFile(filePath, content, { mode: 0o600 });
        // A new file survives a power failure only if the directory entries that lead to it do.
        await Promise.all(
          [filePath, videoDirectory, dirname(videoDirectory), mediaDirectory].map(flushToDisk),
        );
        return await getFileSize(key);
      } catch (error) {
        await deletePath(key);
        throw error;
      }
    },

    async readFile(key, range) {
      const handle = await open(getPath(key));
      return handle.createReadStream(range);
    },

    async deleteVideoFiles(video, retainedKeys) {
      const prefix = getVideoKeyPrefix(video);
      if (retainedKeys.length === 0) return deletePath(prefix);
      const keys = (await readdir(getPath(prefix))).map((fileName) => prefix + fileName);
      await Promise.all(keys.filter((key) => !retainedKeys.includes(key)).map(deletePath));
    },

    getFileSize,
    deleteFile: deletePath,
    deleteUserFiles: deletePath,
  };
}
