import { parseCronItems, run, type CronItem, type Runner, type TaskList } from 'graphile-worker';
import { createTaskLogger } from './database/task-queue.ts';
import type { Dependencies } from './dependencies.ts';

const TASK_CONCURRENCY = 4;

/** Times are UTC. graphile-worker enqueues each occurrence once, however many instances run. */
const CRON_ITEMS: CronItem[] = [];

export function createTaskList(dependencies: Dependencies): TaskList {
  return {};
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.database,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
    concurrency: TASK_CONCURRENCY,
    noHandleSignals: true,
    logger: createTaskLogger(dependencies.logger),
  });
}
