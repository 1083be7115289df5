import type { Schemas } from '../../api/types.ts';
import type { Queryable } from '../../database/pool.ts';
import { buildJobSummarySql, buildListedCondition, buildNotHiddenCondition } from '../job-sql.ts';
import { buildPeriodLexemeSql, buildPeriodStartSql, PERIOD_LENGTHS_SQL } from './lexemes.ts';
import { matchAll, type TsQuery } from './tsquery.ts';

/** A search reads this many of the newest documents in order, before it uses the lexeme index. */
export const SCANNED_DOCUMENT_COUNT = 250;

/** A job matches when its document satisfies every query. */
export interface Conditions {
  indexed: TsQuery[];
  /** Queries that would slow an index scan down. They are tested on the rows that it returns. */
  unindexed: TsQuery[];
}

/** Results contain the jobs that are listed at `now`, except those of companies that the user has hidden. */
export interface SearchViewer {
  userId: string;
  now: Date;
}

export interface MatchCriteria {
  viewer: SearchViewer;
  conditions: Conditions;
  postedSince?: Date;
}

interface PageRequest {
  /** The last job of the previous page. */
  after?: [postedAt: string, jobId: string];
  limit: number;
}

/**
 * The lexeme index returns matches in no order, and sorting every match of a common term is slow. So this
 * statement scans the newest documents, then looks older ones up in time windows of growing length, then
 * looks up the rest. PostgreSQL runs these steps in order and stops at the limit, so the rows that it reads
 * depend on the limit and not on the size of the catalogue. An outer ORDER BY would run every step.
 * A Parallel Append would interleave the steps, but no worker can scan a MATERIALIZED CTE, which rules it out.
 *
 * The planner overestimates the matches of common terms that rarely occur together, so it gets no choice:
 * `(SELECT $n)` hides a value from it, `IS TRUE` keeps a condition out of the indexes, and `OFFSET 0` keeps
 * a lateral join a nested loop.
 */
function buildNewestMatchesSql(indexedQueryCount: number): string {
  const indexedCondition = Array.from(
    { length: indexedQueryCount },
    (_, index) => `AND lexemes @@ (SELECT $${8 + index}::tsquery)`,
  ).join(' ');
  const unindexedCondition = 'posted_at >= $6 AND lexemes @@ (SELECT $7::tsquery)';
  const isUnscanned = '(posted_at, job_id) < (SELECT * FROM last_scanned)';
  return `
    WITH newest AS NOT MATERIALIZED (
      SELECT * FROM job_search_documents
      WHERE (posted_at, job_id) < ((SELECT $4::timestamptz), $5)
      ORDER BY posted_at DESC, job_id DESC
    ), last_scanned AS MATERIALIZED (
      SELECT posted_at, job_id FROM newest OFFSET ${SCANNED_DOCUMENT_COUNT - 1} LIMIT 1
    ), windows AS MATERIALIZED (
      SELECT start_time,
             lag(start_time, 1, 'infinity') OVER (ORDER BY hour_count) AS end_time,
             format('%L | %L', ${buildPeriodLexemeSql('start_time')}, ${buildPeriodLexemeSql('posted_at')})::tsquery AS periods
      FROM last_scanned, ${PERIOD_LENGTHS_SQL},
           ${buildPeriodStartSql(`posted_at - hour_count * interval '1 hour'`)} AS start_time
      WHERE start_time > (SELECT min(posted_at) FROM job_search_documents)
    ), matches AS (
      SELECT job_id FROM (SELECT * FROM newest LIMIT ${SCANNED_DOCUMENT_COUNT}) AS scanned
      WHERE ${unindexedCondition} ${indexedCondition}
      UNION ALL
      SELECT job_id FROM windows, LATERAL (
        SELECT job_id FROM job_search_documents
        WHERE lexemes @@ periods ${indexedCondition}
          AND (posted_at >= start_time AND posted_at < end_time AND ${isUnscanned} AND ${unindexedCondition}) IS TRUE
        ORDER BY posted_at DESC, job_id DESC
      ) AS in_window
      WHERE end_time > $6
      UNION ALL
      SELECT job_id FROM (SELECT coalesce(min(start_time), 'infinity') AS end_time FROM windows) AS rest, LATERAL (
        SELECT job_id FROM job_search_documents
        WHERE (posted_at < end_time AND ${isUnscanned} AND ${unindexedCondition}) IS TRUE ${indexedCondition}
        ORDER BY posted_at DESC, job_id DESC
      ) AS in_rest
      WHERE end_time > $6
    )
    SELECT summary FROM matches, LATERAL (
      SELECT ${buildJobSummarySql('$2')} AS summary
      FROM jobs
      WHERE jobs.id = matches.job_id AND ${buildListedCondition('$2')} AND ${buildNotHiddenCondition('$1')}
      OFFSET 0
    ) AS listed
    LIMIT (SELECT $3::int)`;
}

/** Returns up to `limit` matching jobs, newest first. */
export async function findNewestMatches(
  database: Queryable,
  { viewer, conditions, postedSince }: MatchCriteria,
  { after = ['infinity', ''], limit }: PageRequest,
): Promise<Schemas['JobSummary'][]> {
  const { indexed, unindexed } = conditions;
  const { rows } = await database.query<{ summary: Schemas['JobSummary'] }>({
    name: `find-newest-job-matches-${indexed.length}`,
    text: buildNewestMatchesSql(indexed.length),
    values: [
      viewer.userId,
      viewer.now,
      limit,
      ...after,
      postedSince ?? '-infinity',
      matchAll(unindexed),
      ...indexed,
    ],
  });
  return rows.map((row) => row.summary);
}

export interface ArrivalRange {
  arrivedAfter: Date | string;
  arrivedUntil: Date | string;
  limit: number;
}

/** Given the value of $3, the planner overestimates a long list of locations and scans every document. */
export async function countArrivedMatches(
  database: Queryable,
  { viewer, conditions, postedSince }: MatchCriteria,
  { arrivedAfter, arrivedUntil, limit }: ArrivalRange,
): Promise<number> {
  const { rows } = await database.query<{ jobCount: number }>(
    `SELECT count(*)::int AS "jobCount"
     FROM (
       SELECT FROM job_search_documents AS documents
       JOIN jobs ON jobs.id = documents.job_id
       WHERE ${buildListedCondition('$2')} AND ${buildNotHiddenCondition('$1')}
         AND lexemes @@ (SELECT $3::tsquery) AND (lexemes @@ $4::tsquery) IS TRUE
         AND documents.posted_at >= $5
         AND documents.arrived_at > $6 AND documents.arrived_at <= $7
       LIMIT $8
     ) AS matches`,
    [
      viewer.userId,
      viewer.now,
      matchAll(conditions.indexed),
      matchAll(conditions.unindexed),
      postedSince ?? '-infinity',
      arrivedAfter,
      arrivedUntil,
      limit,
    ],
  );
  return rows[0].jobCount;
}
