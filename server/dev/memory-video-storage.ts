import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { getVideoKeyPrefix, type VideoStorage } from '../src/video-cv/video-storage.ts';

interface MemoryVideoStorage extends VideoStorage {
  listKeys(prefix?: string): string[];
}

export function createMemoryVideoStorage(): MemoryVideoStorage {
  const files = new Map<string, Buffer>();

  function listKeys(prefix = ''): string[] {
    return [...files.keys()].filter((key) => key.startsWith(prefix));
  }

  function getFile(key: string): Buffer {
    const file = files.get(key);
    if (!file) throw new Error(`No file has key ${key}`);
    return file;
  }

  return {
    listKeys,
    async writeFile(key, content) {
      const file = await buffer(content);
      files.set(key, file);
      return file.length;
    },
    async readFile(key, { start, end }) {
      return Readable.from(getFile(key).subarray(start, end + 1));
    },
    async getFileSize(key) {
      return getFile(key).length;
    },
    async deleteFile(key) {
      files.delete(key);
    },
    async deleteVideoFiles(video, retainedKeys) {
      for (const key of listKeys(getVideoKeyPrefix(video))) {
        if (!retainedKeys.includes(key)) files.delete(key);
      }
    },
    async deleteUserFiles(userId) {
      for (const key of listKeys(`${userId}/`)) files.delete(key);
    },
  };
}
