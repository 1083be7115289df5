// Importing this module gives the test file a server and its own database, emptied before each test.
import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from '../../dev/databases.ts';
import { createMemoryVideoStorage } from '../../dev/memory-video-storage.ts';
import { createApp } from '../../src/app.ts';
import { APP_REDIRECT_URI } from '../../src/auth/oauth-server.ts';
import { createPool } from '../../src/database/pool.ts';
import { createTaskLogger, enqueueTask } from '../../src/database/task-queue.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { loadGazetteer } from '../../src/locations/gazetteer.ts';
import { createLogger } from '../../src/logger.ts';
import { listTopics } from '../../src/topics/repository.ts';
import { createTaskList } from '../../src/worker.ts';
import { clock, START_TIME } from './clock.ts';
import { mailer } from './mailer.ts';
import { pushSender } from './push-sender.ts';

export { clock };

export const databaseUrl = generateDatabaseUrl('graddeck_test');
await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseUrl'));

export const logLines: string[] = [];
const logger = createLogger({ write: (line) => logLines.push(line) });

export const database = createPool(databaseUrl, logger);

export const videoStorage = createMemoryVideoStorage();

export const dependencies: Dependencies = {
  database,
  clock,
  logger,
  gazetteer: loadGazetteer(),
  mailer,
  pushSender,
  videoStorage,
  publicUrl: 'http://127.0.0.1:3000',
  redirectUris: [APP_REDIRECT_URI],
  backOfficeApiKey: 'test-back-office-key',
  signingSecret: 'test-signing-secret',
  trustedProxyCount: 0,
};

export const backOfficeHeaders = { Authorization: `Bearer ${dependencies.backOfficeApiKey}` };

export const app = createApp(dependencies, { validateResponses: true }).listen(0, '127.0.0.1');
await once(app, 'listening');

/** Runs the queued tasks that are due, and those that they enqueue. Returns the errors of failed tasks. */
export async function runTasks(overrides: Partial<Dependencies> = {}) {
  await runOnce({
    pgPool: database,
    taskList: createTaskList({ ...dependencies, ...overrides }),
    noHandleSignals: true,
    // runOnce waits for the tasks' outcomes to be recorded only when it batches them.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createTaskLogger(logger),
  });
  const { rows } = await database.query(
    'SELECT last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
  );
  return rows.map((row): string => row.last_error);
}

/** Runs one occurrence of a cron task. */
export async function runScheduledTask(taskName: keyof GraphileWorker.Tasks) {
  await enqueueTask(database, taskName, {});
  return runTasks();
}

export async function deleteQueuedTasks() {
  // complete_jobs skips a locked task, such as one that a killed server process was running.
  await database.query(
    'SELECT graphile_worker.force_unlock_workers(array(SELECT locked_by FROM graphile_worker.jobs))',
  );
  await database.query('SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))');
}

const initialTopicIds = (await listTopics(database)).map((topic) => topic.id);

async function emptyDatabase() {
  const { rows } = await database.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('schema_migrations', 'topics')`,
  );
  await database.query(`TRUNCATE ${rows.map((row) => row.tablename).join(', ')}`);
  await database.query('DELETE FROM topics WHERE id <> ALL($1)', [initialTopicIds]);
  await deleteQueuedTasks();
}

beforeEach(async ({ onTestFailed }) => {
  clock.setNow(START_TIME);
  logLines.length = 0;
  await emptyDatabase();
  onTestFailed(() => console.error(logLines.filter((line) => line.startsWith('{"level":50')).join('')));
});

afterAll(async () => {
  app.close();
  await database.end();
  await dropDatabase(databaseUrl);
});
