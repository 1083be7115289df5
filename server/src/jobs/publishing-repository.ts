import type { Queryable } from '../database/pool.ts';
import type { JobRow } from './job-row.ts';
import { buildOpenCondition } from './job-sql.ts';

const UPDATED_COLUMNS: (keyof JobRow)[] = [
  'company_id',
  'posted_at',
  'deadline',
  'closes_at',
  'is_withdrawn',
  'duplicate_key',
  'kind',
  'topics',
  'location_keys',
  'title',
  'company_name',
  'location',
  'country',
  'work_mode',
  'visa_sponsorship',
  'salary',
  'apply_url',
  'description',
];

/** Waits for other job batches, on any server instance, and blocks them until the transaction ends. */
export async function lockCatalogue(transaction: Queryable): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('publish_jobs'))`);
}

export async function listDuplicateKeys(database: Queryable, jobIds: string[]): Promise<string[]> {
  const { rows } = await database.query<{ duplicateKey: string }>(
    'SELECT duplicate_key AS "duplicateKey" FROM jobs WHERE id = ANY($1)',
    [jobIds],
  );
  return rows.map((row) => row.duplicateKey);
}

/** Returns the IDs of new and changed jobs. A reopened job arrives again, so job alerts count it. */
export async function upsertJobs(database: Queryable, jobRows: JobRow[], now: Date): Promise<string[]> {
  const columns = UPDATED_COLUMNS.join(', ');
  const oldValues = UPDATED_COLUMNS.map((column) => `jobs.${column}`).join(', ');
  const newValues = UPDATED_COLUMNS.map((column) => `excluded.${column}`).join(', ');
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO jobs (id, arrived_at, ${columns})
     SELECT id, $2, ${columns} FROM json_populate_recordset(NULL::jobs, $1)
     ON CONFLICT (id) DO UPDATE
     SET (${columns}) = (${newValues}),
         arrived_at = CASE WHEN ${buildOpenCondition('$2')} THEN jobs.arrived_at ELSE $2 END
     WHERE (${oldValues}) IS DISTINCT FROM (${newValues})
     RETURNING id`,
    [JSON.stringify(jobRows), now],
  );
  return rows.map((row) => row.id);
}

/** Recomputes `listed_from` for every job that has one of `duplicateKeys`. */
export async function updateListingTimes(database: Queryable, duplicateKeys: string[]): Promise<void> {
  await database.query(
    `UPDATE jobs SET listed_from = duplicates.listed_from
     FROM (
       SELECT id, coalesce(max(open_until) OVER newer_duplicates, '-infinity') AS listed_from
       FROM jobs
       WHERE duplicate_key = ANY($1)
       WINDOW newer_duplicates AS (
         PARTITION BY duplicate_key ORDER BY posted_at DESC, id DESC
         ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
       )
     ) AS duplicates
     WHERE jobs.id = duplicates.id AND jobs.listed_from <> duplicates.listed_from`,
    [duplicateKeys],
  );
}

/**
 * Updates the planner's statistics whenever the catalogue has doubled. Autovacuum checks only once a
 * minute, and until then statements keep the plans that suited a nearly empty table.
 */
export async function analyseGrownCatalogue(database: Queryable): Promise<void> {
  const { rowCount } = await database.query(
    `SELECT FROM pg_class
     WHERE oid = 'jobs'::regclass
       AND pg_relation_size(oid) / current_setting('block_size')::int > 2 * greatest(relpages, 10)`,
  );
  if (rowCount)
    await database.query('ANALYZE (SKIP_LOCKED) companies, jobs, job_search_documents, job_search_words');
}
