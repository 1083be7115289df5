import type { TaskList } from 'graphile-worker';
import { DAY_MS } from '../clock.ts';
import { enqueueTask } from '../database/task-queue.ts';
import type { Dependencies } from '../dependencies.ts';
import { getLocalDate } from './local-date.ts';
import { deleteDecksBefore, listTimeZones, listUserIdsWithoutDeck } from './schedule-repository.ts';
import { buildDeck } from './service.ts';

const ACTIVITY_PERIOD_MS = 30 * DAY_MS;
/** Decks record activity, so they outlast ACTIVITY_PERIOD_MS in every time zone. */
const DECK_RETENTION_MS = 35 * DAY_MS;
/** Small batches leave the worker's slots free for mail and push tasks at short intervals. */
export const BUILD_BATCH_SIZE = 50;
export const PURGE_BATCH_SIZE = 1000;

interface BuildBatch {
  timeZone: string;
  afterUserId?: string;
}

declare global {
  namespace GraphileWorker {
    interface Tasks {
      schedule_deck_builds: object;
      build_decks: BuildBatch;
      purge_old_decks: object;
    }
  }
}

export function createDeckTasks({
  database,
  clock,
  gazetteer,
  logger,
}: Pick<Dependencies, 'database' | 'clock' | 'gazetteer' | 'logger'>): TaskList {
  function getTimeAgo(durationMs: number): Date {
    return new Date(clock.getNow().getTime() - durationMs);
  }

  function enqueueBuildBatch(batch: BuildBatch): Promise<void> {
    return enqueueTask(database, 'build_decks', batch, { jobKey: `build_decks:${batch.timeZone}` });
  }

  /** Runs every 15 minutes, because every UTC offset is a multiple of that. A later run makes up a missed one. */
  async function scheduleDeckBuilds(): Promise<void> {
    for (const timeZone of await listTimeZones(database)) await enqueueBuildBatch({ timeZone });
  }

  async function buildDecks({ timeZone, afterUserId }: BuildBatch): Promise<void> {
    const userIds = await listUserIdsWithoutDeck(database, {
      timeZone,
      date: getLocalDate(clock.getNow(), timeZone),
      activeSince: getTimeAgo(ACTIVITY_PERIOD_MS),
      afterUserId,
      limit: BUILD_BATCH_SIZE,
    });
    for (const userId of userIds) {
      // One failure must not delay the other users. The next scheduled run retries it.
      await buildDeck({ database, clock, gazetteer }, userId).catch((error: unknown) =>
        logger.error({ err: error, userId }, 'Failed to build a deck'),
      );
    }
    if (userIds.length === BUILD_BATCH_SIZE)
      await enqueueBuildBatch({ timeZone, afterUserId: userIds.at(-1) });
  }

  async function purgeOldDecks(): Promise<void> {
    const oldestKeptDate = getLocalDate(getTimeAgo(DECK_RETENTION_MS), 'UTC');
    const deletedCount = await deleteDecksBefore(database, oldestKeptDate, PURGE_BATCH_SIZE);
    if (deletedCount === PURGE_BATCH_SIZE) await enqueueTask(database, 'purge_old_decks', {});
  }

  return {
    schedule_deck_builds: scheduleDeckBuilds,
    build_decks: buildDecks,
    purge_old_decks: purgeOldDecks,
  };
}
