import { parseConfiguration } from './configuration.ts';
import { migrateDatabase } from './database/migrations.ts';
import { createLogger } from './logger.ts';

await migrateDatabase(parseConfiguration(process.env).DATABASE_URL, createLogger());
