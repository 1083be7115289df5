import type { Queryable } from '../database/pool.ts';
import { getInsight, type InsightKey } from '../insights/repository.ts';
import { writeWithinRowLimit } from '../saved-items/row-limit.ts';
import { insertSavedInsight } from './repository.ts';

export async function saveInsight(
  transaction: Queryable,
  userId: string,
  key: InsightKey,
  createdAt: Date,
): Promise<{ isNew: boolean }> {
  // Throws NotFoundError for an unknown or withdrawn item.
  await getInsight(transaction, key.itemType, key.itemId);
  return writeWithinRowLimit(transaction, userId, 'saved_insights', () =>
    insertSavedInsight(transaction, userId, key, createdAt),
  );
}
