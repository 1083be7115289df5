import { pino } from 'pino';
import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = generateDatabaseUrl('graddeck_template');
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl, pino({ level: 'error' }));
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
