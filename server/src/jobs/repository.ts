import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { NotFoundError } from '../http/errors.ts';
import { buildJobSummarySql } from './job-sql.ts';

function createJobNotFoundError(jobId: string): NotFoundError {
  return new NotFoundError('job_not_found', `No job has id "${jobId}"`);
}

export async function assertJobExists(database: Queryable, jobId: string): Promise<void> {
  const { rowCount } = await database.query('SELECT FROM jobs WHERE id = $1', [jobId]);
  if (!rowCount) throw createJobNotFoundError(jobId);
}

export async function getJob(database: Queryable, jobId: string, now: Date): Promise<Schemas['Job']> {
  const { rows } = await database.query<{ summary: Schemas['JobSummary']; description: string }>(
    `SELECT ${buildJobSummarySql('$2')} AS summary, description FROM jobs WHERE id = $1`,
    [jobId, now],
  );
  if (rows.length === 0) throw createJobNotFoundError(jobId);
  return { ...rows[0].summary, description: rows[0].description };
}

/** Returns the IDs of the job and its duplicates, open or closed. */
export async function listDuplicateIds(database: Queryable, jobId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM jobs WHERE duplicate_key = (SELECT duplicate_key FROM jobs WHERE id = $1)',
    [jobId],
  );
  return rows.map((row) => row.id);
}
