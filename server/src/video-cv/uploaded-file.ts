import type { StoredChunk } from './repository.ts';
import type { VideoStorage } from './video-storage.ts';

export interface UploadedFile {
  sizeBytes: number;
  /** `end` is exclusive. */
  readBytes(start: number, end: number): Promise<Buffer>;
}

/** Distinguishes a storage fault, which is retried, from an invalid file, which is not. */
export class StorageReadError extends Error {}

async function locateChunks(videoStorage: VideoStorage, storageKeys: string[]): Promise<StoredChunk[]> {
  const chunks: StoredChunk[] = [];
  let offset = 0;
  for (const storageKey of storageKeys) {
    const sizeBytes = await videoStorage.getFileSize(storageKey);
    chunks.push({ storageKey, offset, sizeBytes });
    offset += sizeBytes;
  }
  return chunks;
}

async function readBytes(
  videoStorage: VideoStorage,
  chunks: StoredChunk[],
  start: number,
  end: number,
): Promise<Buffer> {
  const buffers: Uint8Array[] = [];
  for (const { storageKey, offset, sizeBytes } of chunks) {
    const range = { start: Math.max(start - offset, 0), end: Math.min(end - offset, sizeBytes) - 1 };
    if (range.start > range.end) continue;
    for await (const bytes of await videoStorage.readFile(storageKey, range)) buffers.push(bytes);
  }
  return Buffer.concat(buffers);
}

/** Presents an upload's chunks as one file. */
export async function openUploadedFile(
  videoStorage: VideoStorage,
  storageKeys: string[],
): Promise<UploadedFile> {
  const chunks = await locateChunks(videoStorage, storageKeys);
  return {
    sizeBytes: chunks.reduce((total, chunk) => total + chunk.sizeBytes, 0),
    readBytes: (start, end) =>
      readBytes(videoStorage, chunks, start, end).catch((cause: unknown) => {
        throw new StorageReadError(`Reading bytes ${start} to ${end} of an upload failed`, { cause });
      }),
  };
}
