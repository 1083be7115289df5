import { fileURLToPath } from 'node:url';
import { runMigrations as runTaskQueueMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createTaskLogger } from './task-queue.ts';

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runSqlMigrations({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    logger,
  });
  await runTaskQueueMigrations({ connectionString: databaseUrl, logger: createTaskLogger(logger) });
}
