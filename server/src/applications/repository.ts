import { API_LIMITS } from '../api/limits.generated.ts';
import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { buildJobSummarySql } from '../jobs/job-sql.ts';

const MAX_STAGE_CHANGE_COUNT = API_LIMITS.Application.stageChanges.maxItems;

const SELECT_APPLICATIONS_SQL = `
  SELECT job_id AS "jobId", stage, note, stage_changes AS "stageChanges",
         applications.updated_at AS "updatedAt", ${buildJobSummarySql('$2')} AS job
  FROM applications
  JOIN jobs ON jobs.id = job_id
  WHERE user_id = $1`;

export async function listApplications(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Schemas['Application'][]> {
  const { rows } = await database.query<Schemas['Application']>(
    `${SELECT_APPLICATIONS_SQL} ORDER BY "updatedAt" DESC, job_id`,
    [userId, now],
  );
  return rows;
}

export async function findApplication(
  database: Queryable,
  userId: string,
  jobId: string,
  now: Date,
): Promise<Schemas['Application'] | undefined> {
  const { rows } = await database.query<Schemas['Application']>(
    `${SELECT_APPLICATIONS_SQL} AND job_id = $3`,
    [userId, now, jobId],
  );
  return rows[0];
}

/**
 * Records a stage change only when `stage` differs from the current one, so a replay changes nothing.
 * A full history drops the change at index 1, because the first one is the date of the application.
 */
export async function upsertApplication(
  database: Queryable,
  userId: string,
  jobId: string,
  { stage, note, changedAt }: { stage: Schemas['ApplicationStage']; note?: string; changedAt: Date },
): Promise<void> {
  await database.query(
    `INSERT INTO applications (user_id, job_id, stage, note, stage_changes, updated_at)
     VALUES ($1, $2, $3, coalesce($4, ''), $5, $6)
     ON CONFLICT (user_id, job_id) DO UPDATE
     SET stage = excluded.stage,
         note = coalesce($4, applications.note),
         stage_changes = CASE
           WHEN applications.stage = excluded.stage THEN applications.stage_changes
           WHEN jsonb_array_length(applications.stage_changes) < $7
             THEN applications.stage_changes || excluded.stage_changes
           ELSE (applications.stage_changes - 1) || excluded.stage_changes
         END,
         updated_at = excluded.updated_at`,
    [userId, jobId, stage, note, JSON.stringify([{ stage, changedAt }]), changedAt, MAX_STAGE_CHANGE_COUNT],
  );
}

export async function deleteApplication(database: Queryable, userId: string, jobId: string): Promise<void> {
  await database.query('DELETE FROM applications WHERE user_id = $1 AND job_id = $2', [userId, jobId]);
}
