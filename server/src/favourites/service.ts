import type { Queryable } from '../database/pool.ts';
import { assertJobExists } from '../jobs/repository.ts';
import { writeWithinRowLimit } from '../saved-items/row-limit.ts';
import { insertFavourite } from './repository.ts';

export async function saveFavourite(
  transaction: Queryable,
  userId: string,
  jobId: string,
  createdAt: Date,
): Promise<{ isNew: boolean }> {
  await assertJobExists(transaction, jobId);
  return writeWithinRowLimit(transaction, userId, 'favourites', () =>
    insertFavourite(transaction, userId, jobId, createdAt),
  );
}
