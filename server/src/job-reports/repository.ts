import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { buildPage, PAGE_SIZE, type Page, type TimestampCursor } from '../http/pagination.ts';
import { buildJobSummarySql } from '../jobs/job-sql.ts';

export async function upsertJobReport(
  database: Queryable,
  { userId, jobId, reason }: { userId: string; jobId: string; reason: Schemas['ReportReason'] },
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO job_reports (user_id, job_id, reason, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, job_id) DO UPDATE SET reason = excluded.reason`,
    [userId, jobId, reason, now],
  );
}

export async function listJobReports(
  database: Queryable,
  cursor: TimestampCursor | undefined,
  now: Date,
): Promise<Page<Schemas['JobReport']>> {
  const [afterCreatedAt, afterId] = cursor ?? [];
  const { rows } = await database.query<Schemas['JobReport']>(
    `SELECT job_reports.id, job_id AS "jobId", reason, created_at AS "createdAt",
            ${buildJobSummarySql('$1')} AS job
     FROM job_reports
     JOIN jobs ON jobs.id = job_id
     WHERE $2::timestamptz IS NULL OR (created_at, job_reports.id) < ($2, $3)
     ORDER BY created_at DESC, job_reports.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [now, afterCreatedAt, afterId],
  );
  return buildPage(rows, (report) => [report.createdAt, report.id]);
}
