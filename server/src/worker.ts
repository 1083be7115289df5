import { parseCronItems, run, type CronItem, type Runner, type TaskList } from 'graphile-worker';
import { createAccountTasks } from './accounts/tasks.ts';
import { isDatabaseUnavailable, waitForDatabase } from './database/availability.ts';
import type { Database } from './database/pool.ts';
import { createTaskLogger } from './database/task-queue.ts';
import { createDeckTasks } from './deck/tasks.ts';
import type { Dependencies } from './dependencies.ts';
import { createJobAlertTasks } from './job-alerts/tasks.ts';
import { createNotificationTasks } from './notifications/tasks.ts';
import { createVideoCvTasks } from './video-cv/tasks.ts';

type Task = NonNullable<TaskList[string]>;

const TASK_CONCURRENCY = 4;

/** Times are UTC. graphile-worker enqueues each occurrence once, however many instances run. */
const CRON_ITEMS: CronItem[] = [
  // Every time zone's offset is a multiple of 15 minutes.
  { task: 'schedule_deck_builds', match: '*/15 * * * *' },
  { task: 'schedule_job_alert_checks', match: '*/15 * * * *' },
  { task: 'retry_stuck_video_cvs', match: '* * * * *' },
  { task: 'purge_expired_credentials', match: '17 * * * *' },
  { task: 'purge_abandoned_uploads', match: '40 * * * *' },
  { task: 'purge_old_decks', match: '40 3 * * *' },
];

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    ...createAccountTasks(dependencies),
    ...createDeckTasks(dependencies),
    ...createJobAlertTasks(dependencies),
    ...createNotificationTasks(dependencies),
    ...createVideoCvTasks(dependencies),
  };
}

/** graphile-worker records a task's outcome once; if that fails, the task stays locked for four hours. */
function deferOutcome(task: Task, database: Database): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } finally {
      await waitForDatabase(database, helpers.abortSignal);
    }
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const { database, logger } = dependencies;
  const tasks = Object.entries(createTaskList(dependencies));
  // graphile-worker does not await the statement that records an outcome.
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    logger.error({ err: error }, "Could not record a task's outcome");
  });
  return run({
    pgPool: database,
    taskList: Object.fromEntries(tasks.map(([name, task]) => [name, task && deferOutcome(task, database)])),
    parsedCronItems: parseCronItems(CRON_ITEMS),
    concurrency: TASK_CONCURRENCY,
    noHandleSignals: true,
    logger: createTaskLogger(logger),
  });
}
