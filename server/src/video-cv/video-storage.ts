import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

export interface VideoReference {
  id: string;
  userId: string;
}

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds immutable files under keys of the form `userId/videoId/fileId`. Deleting a missing file succeeds. */
export interface VideoStorage {
  /** Resolves to the file's size once it is durable. A failed write leaves no file. */
  writeFile(key: string, content: AsyncIterable<Uint8Array>): Promise<number>;
  readFile(key: string, range: ByteRange): Promise<Readable>;
  getFileSize(key: string): Promise<number>;
  deleteFile(key: string): Promise<void>;
  deleteVideoFiles(video: VideoReference, retainedKeys: string[]): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}

export function getVideoKeyPrefix({ userId, id }: VideoReference): string {
  return `${userId}/${id}/`;
}

/** Each writer gets a key of its own, so concurrent writers never touch the same file. */
export function generateStorageKey(video: VideoReference): string {
  return getVideoKeyPrefix(video) + randomUUID();
}
