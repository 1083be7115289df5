import { parseDatabaseUrl } from './configuration.ts';
import { migrateDatabase } from './database/migrations.ts';
import { createLogger } from './logger.ts';

await migrateDatabase(parseDatabaseUrl(process.env), createLogger());
