import { Logger as TaskLogger } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Queryable } from './pool.ts';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/**
 * Inside a transaction, the task exists only if the transaction commits. A waiting task with the same
 * `jobKey` is replaced. Each tasks.ts declares its payloads in `GraphileWorker.Tasks`.
 */
export async function enqueueTask<Name extends keyof GraphileWorker.Tasks>(
  database: Queryable,
  taskName: Name,
  payload: GraphileWorker.Tasks[Name],
  { jobKey }: { jobKey?: string } = {},
): Promise<void> {
  await database.query('SELECT graphile_worker.add_job($1, $2, job_key => $3)', [
    taskName,
    JSON.stringify(payload),
    jobKey,
  ]);
}

/** Drops graphile-worker's log metadata, which contains task payloads. */
export function createTaskLogger(logger: Logger): TaskLogger {
  return new TaskLogger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
