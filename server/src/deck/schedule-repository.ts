import type { Queryable } from '../database/pool.ts';

interface MissingDeckQuery {
  timeZone: string;
  date: string;
  activeSince: Date;
  afterUserId: string | undefined;
  limit: number;
}

export async function listTimeZones(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ timeZone: string }>(
    'SELECT DISTINCT time_zone AS "timeZone" FROM profiles',
  );
  return rows.map((row) => row.timeZone);
}

/** The users in `timeZone` who have requested a deck since `activeSince` and have none for `date`. */
export async function listUserIdsWithoutDeck(
  database: Queryable,
  { timeZone, date, activeSince, afterUserId, limit }: MissingDeckQuery,
): Promise<string[]> {
  const { rows } = await database.query<{ userId: string }>(
    `SELECT user_id AS "userId"
     FROM profiles
     WHERE time_zone = $1 AND ($4::uuid IS NULL OR user_id > $4)
       AND NOT EXISTS (SELECT FROM decks WHERE user_id = profiles.user_id AND date = $2)
       AND EXISTS (SELECT FROM decks WHERE user_id = profiles.user_id AND requested_at >= $3)
     ORDER BY user_id
     LIMIT $5`,
    [timeZone, date, activeSince, afterUserId, limit],
  );
  return rows.map((row) => row.userId);
}

/** Deletes up to `limit` decks with their cards, and returns the number of deleted decks. */
export async function deleteDecksBefore(database: Queryable, date: string, limit: number): Promise<number> {
  const { rowCount } = await database.query(
    'DELETE FROM decks WHERE (user_id, date) IN (SELECT user_id, date FROM decks WHERE date < $1 LIMIT $2)',
    [date, limit],
  );
  return rowCount ?? 0;
}
