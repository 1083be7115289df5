import { assertKnownTopics, assertUniqueValues } from '../back-office/batch-validation.ts';
import type { Queryable } from '../database/pool.ts';
import type { InsightRecord } from './insight-records.ts';
import { upsertInsights } from './publishing-repository.ts';

export async function publishInsights(database: Queryable, records: InsightRecord[]): Promise<void> {
  const items = records.map((record) => record.summaryFields);
  assertUniqueValues(items, 'id');
  await assertKnownTopics(database, items);
  await upsertInsights(database, records);
}
