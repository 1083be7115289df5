import type { TaskList } from 'graphile-worker';
import { DAY_MS, MINUTE_MS } from '../clock.ts';
import { runInTransaction } from '../database/transaction.ts';
import { deleteUnusedFiles, deleteVideoCvs } from './deletion-service.ts';
import {
  enqueueProcessing,
  getProcessingJobKey,
  processVideoCv,
  type VideoDependencies,
} from './processing-service.ts';
import { lockIdleVideoCvs } from './repository.ts';
import type { VideoReference } from './video-storage.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      process_video_cv: VideoReference;
      delete_video_files: VideoReference;
      retry_stuck_video_cvs: object;
      purge_abandoned_uploads: object;
    }
  }
}

export const PROCESSING_TIMEOUT_MS = 2 * MINUTE_MS;
export const UPLOAD_TIMEOUT_MS = 7 * DAY_MS;
const BUSY_DELAY_MS = 1000;

export function createVideoCvTasks(dependencies: VideoDependencies): TaskList {
  const { database, clock } = dependencies;
  const getRelativeTime = (offsetMs: number): Date => new Date(clock.getNow().getTime() + offsetMs);
  let isProcessing = false;

  return {
    // Remuxing holds the video in memory, so an instance processes one at a time. The others are postponed,
    // because waiting would occupy the workers that send alerts and e-mail.
    async process_video_cv(video, { addJob }) {
      if (isProcessing) {
        await addJob('process_video_cv', video, {
          jobKey: getProcessingJobKey(video),
          runAt: getRelativeTime(BUSY_DELAY_MS),
        });
        return;
      }
      isProcessing = true;
      try {
        await processVideoCv(dependencies, video);
      } finally {
        isProcessing = false;
      }
    },

    delete_video_files: (video) => deleteUnusedFiles(dependencies, video),

    // graphile-worker keeps the task of a killed instance locked for four hours.
    retry_stuck_video_cvs: () =>
      runInTransaction(database, async (transaction) => {
        const videos = await lockIdleVideoCvs(
          transaction,
          ['processing'],
          getRelativeTime(-PROCESSING_TIMEOUT_MS),
        );
        for (const video of videos) await enqueueProcessing(transaction, video);
      }),

    purge_abandoned_uploads: () =>
      runInTransaction(database, async (transaction) => {
        const videos = await lockIdleVideoCvs(
          transaction,
          ['uploading', 'failed'],
          getRelativeTime(-UPLOAD_TIMEOUT_MS),
        );
        await deleteVideoCvs(transaction, videos);
      }),
  };
}
