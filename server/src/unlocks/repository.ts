import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { PAGE_SIZE, type TimestampCursor } from '../http/pagination.ts';

export interface UnlockKey {
  userId: string;
  companyId: string;
}

const SELECT_UNLOCKS_SQL = `
  SELECT unlocks.id, user_id AS "userId", company_id AS "companyId", companies.name AS "companyName",
         companies.logo_url AS "companyLogoUrl", unlocked_at AS "unlockedAt", is_seen AS seen
  FROM unlocks
  JOIN companies ON companies.id = unlocks.company_id`;

export async function findUnlock(
  database: Queryable,
  { userId, companyId }: UnlockKey,
): Promise<Schemas['Unlock'] | undefined> {
  const { rows } = await database.query<Schemas['Unlock']>(
    `${SELECT_UNLOCKS_SQL} WHERE user_id = $1 AND company_id = $2`,
    [userId, companyId],
  );
  return rows[0];
}

/** Returns false when the unlock already exists or the company does not. */
export async function insertUnlock(
  database: Queryable,
  { userId, companyId }: UnlockKey,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO unlocks (user_id, company_id, unlocked_at)
     SELECT $1, id, $3 FROM companies WHERE id = $2
     ON CONFLICT (user_id, company_id) DO NOTHING`,
    [userId, companyId, now],
  );
  return rowCount === 1;
}

export async function listUnlocks(
  database: Queryable,
  userId: string,
  cursor: TimestampCursor | undefined,
): Promise<Schemas['Unlock'][]> {
  const { rows } = await database.query<Schemas['Unlock']>(
    `${SELECT_UNLOCKS_SQL}
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (unlocked_at, unlocks.id) < ($2, $3::uuid))
     ORDER BY unlocked_at DESC, unlocks.id DESC
     LIMIT $4`,
    [userId, cursor?.[0], cursor?.[1], PAGE_SIZE + 1],
  );
  return rows;
}

export async function countUnseenUnlocks(database: Queryable, userId: string): Promise<number> {
  const { rows } = await database.query<{ unseenCount: number }>(
    'SELECT count(*)::int AS "unseenCount" FROM unlocks WHERE user_id = $1 AND NOT is_seen',
    [userId],
  );
  return rows[0].unseenCount;
}

export async function markUnlocksSeen(
  database: Queryable,
  userId: string,
  unlockIds: string[],
): Promise<void> {
  await database.query(
    'UPDATE unlocks SET is_seen = true WHERE user_id = $1 AND id = ANY($2) AND NOT is_seen',
    [userId, unlockIds],
  );
}
