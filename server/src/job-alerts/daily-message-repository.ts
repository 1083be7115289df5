import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';

interface DueAlert {
  search: Schemas['JobSearch'];
  arrivedAfter: string;
}

export async function listAlertTimeZones(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ timeZone: string }>(
    'SELECT DISTINCT time_zone AS "timeZone" FROM job_alerts JOIN profiles USING (user_id)',
  );
  return rows.map((row) => row.timeZone);
}

export async function listDueUsers(
  database: Queryable,
  messageDates: { timeZone: string; messageDate: string }[],
): Promise<{ userId: string; messageDate: string }[]> {
  const { rows } = await database.query<{ userId: string; messageDate: string }>(
    `SELECT DISTINCT user_id AS "userId", "messageDate"
     FROM job_alerts
     JOIN profiles USING (user_id)
     JOIN json_to_recordset($1) AS zones ("timeZone" text, "messageDate" date) ON time_zone = "timeZone"
     WHERE checked_date < "messageDate"`,
    [JSON.stringify(messageDates)],
  );
  return rows;
}

/** Marks the user's due alerts as checked and returns them. Of two concurrent calls, one gets none. */
export async function claimDueAlerts(
  transaction: Queryable,
  userId: string,
  messageDate: string,
  now: Date,
): Promise<DueAlert[]> {
  const { rows } = await transaction.query<DueAlert>(
    `WITH due AS (
       SELECT id, greatest(checked_at, seen_at) AS arrived_after
       FROM job_alerts
       WHERE user_id = $1 AND checked_date < $2
       ORDER BY id
       FOR UPDATE
     )
     UPDATE job_alerts SET checked_date = $2, checked_at = $3
     FROM due
     WHERE job_alerts.id = due.id
     RETURNING search, arrived_after AS "arrivedAfter"`,
    [userId, messageDate, now],
  );
  return rows;
}
