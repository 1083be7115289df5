import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';

export interface JobAlertRow {
  id: string;
  search: Schemas['JobSearch'];
  createdAt: string;
  seenAt: string;
}

interface NewJobAlert {
  userId: string;
  search: Schemas['JobSearch'];
  searchKey: string;
  checkedDate: string;
}

const ALERT_COLUMNS_SQL = 'id, search, created_at AS "createdAt", seen_at AS "seenAt"';

export async function listJobAlertRows(database: Queryable, userId: string): Promise<JobAlertRow[]> {
  const { rows } = await database.query<JobAlertRow>(
    `SELECT ${ALERT_COLUMNS_SQL} FROM job_alerts WHERE user_id = $1 ORDER BY created_at DESC, id`,
    [userId],
  );
  return rows;
}

/** Returns the user's existing alert when one has the same `searchKey`. */
export async function upsertJobAlert(
  database: Queryable,
  alert: NewJobAlert,
  now: Date,
): Promise<JobAlertRow> {
  const { rows } = await database.query<JobAlertRow>(
    `INSERT INTO job_alerts (user_id, search, search_key, checked_date, created_at, seen_at, checked_at)
     VALUES ($1, $2, $3, $4, $5, $5, $5)
     ON CONFLICT (user_id, search_key) DO UPDATE SET search = excluded.search
     RETURNING ${ALERT_COLUMNS_SQL}`,
    [alert.userId, alert.search, alert.searchKey, alert.checkedDate, now],
  );
  return rows[0];
}

export async function markJobAlertSeen(
  database: Queryable,
  userId: string,
  alertId: string,
  now: Date,
): Promise<void> {
  await database.query('UPDATE job_alerts SET seen_at = $3 WHERE user_id = $1 AND id = $2', [
    userId,
    alertId,
    now,
  ]);
}

export async function deleteJobAlert(database: Queryable, userId: string, alertId: string): Promise<void> {
  await database.query('DELETE FROM job_alerts WHERE user_id = $1 AND id = $2', [userId, alertId]);
}
