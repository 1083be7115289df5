import { isUserStored, lockUser } from '../accounts/repository.ts';
import type { Database, Queryable } from '../database/pool.ts';
import { enqueueTask } from '../database/task-queue.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteVideoCvRow, findVideoCv, getVideoCv } from './repository.ts';
import type { VideoReference } from './video-storage.ts';

/** Deletes the rows now, and their files in a task that commits with them. */
export async function deleteVideoCvs(transaction: Queryable, videos: VideoReference[]): Promise<void> {
  for (const { id, userId } of videos) {
    await deleteVideoCvRow(transaction, { id, userId });
    await enqueueTask(transaction, 'delete_video_files', { id, userId });
  }
}

export function deleteVideoCv(database: Database, reference: VideoReference): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    // Without the lock, a cancelled upload could still replace the ready video.
    await lockUser(transaction, reference.userId);
    await deleteVideoCvs(transaction, [await getVideoCv(transaction, reference)]);
  });
}

/** Deletes the files that a finished or deleted video does not refer to, including those of a killed writer. */
export async function deleteUnusedFiles(
  { database, videoStorage }: Pick<Dependencies, 'database' | 'videoStorage'>,
  reference: VideoReference,
): Promise<void> {
  const video = await findVideoCv(database, reference);
  // In these states, an unreferenced file can belong to a writer that is still running.
  if (video?.state === 'uploading' || video?.state === 'processing') return;

  await videoStorage.deleteVideoFiles(reference, video?.storageKeys ?? []);
  // A write that overlaps an account's deletion creates the user's directory again.
  if (!(await isUserStored(database, reference.userId))) await videoStorage.deleteUserFiles(reference.userId);
}
