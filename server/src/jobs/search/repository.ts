import type { Schemas } from '../../api/types.ts';
import type { Queryable } from '../../database/pool.ts';
import { buildJobSummarySql, buildListedCondition, buildNotHiddenCondition } from '../job-sql.ts';
import { matchAll, type TsQuery } from './tsquery.ts';

/** A search reads this many of the newest documents in order, before it uses the lexeme index. */
export const SCANNED_DOCUMENT_COUNT = 500;

/** A job matches when its document satisfies every query. */
export interface Conditions {
  indexed: TsQuery[];
  /** Queries that would slow an index scan down. They are tested on the rows that it returns. */
  unindexed: TsQuery[];
}

/** Results contain the jobs that are listed at `now`, except those of companies that the user has hidden. */
export interface Viewer {
  userId: string;
  now: Date;
}

/** A position in the newest-first order. */
export type Keyset = [postedAt: string, jobId: string];

/** `start` is inclusive and older than `end`, which is exclusive. */
export interface KeysetRange {
  start: Keyset;
  end: Keyset;
}

export interface RangeRequest {
  viewer: Viewer;
  conditions: Conditions;
  range: KeysetRange;
  limit: number;
}

const IN_RANGE_CONDITION = '(posted_at, job_id) >= ($4, $5) AND (posted_at, job_id) < ($6, $7)';

/** `documentsSql` selects the range's candidates, newest first. Its own parameters start at $9. */
async function queryRange(
  database: Queryable,
  { viewer, range, limit }: RangeRequest,
  statement: { name: string; documentsSql: string; queries: TsQuery[] },
): Promise<Schemas['JobSummary'][]> {
  const { rows } = await database.query<{ summary: Schemas['JobSummary'] }>({
    name: statement.name,
    text: `SELECT ${buildJobSummarySql('$2')} AS summary
           FROM (${statement.documentsSql}) AS documents
           JOIN jobs ON jobs.id = documents.job_id
           WHERE ${buildListedCondition('$2')} AND ${buildNotHiddenCondition('$1')}
           ORDER BY documents.posted_at DESC, documents.job_id DESC
           LIMIT (SELECT $3::int)`,
    values: [viewer.userId, viewer.now, limit, ...range.start, ...range.end, ...statement.queries],
  });
  return rows.map((row) => row.summary);
}

/** Tests each document of a range of at most SCANNED_DOCUMENT_COUNT, and stops at `limit` matches. */
export function scanRange(database: Queryable, request: RangeRequest): Promise<Schemas['JobSummary'][]> {
  const { indexed, unindexed } = request.conditions;
  return queryRange(database, request, {
    name: 'scan-job-search-range',
    documentsSql: `SELECT job_id, posted_at
                   FROM (
                     SELECT * FROM job_search_documents
                     WHERE ${IN_RANGE_CONDITION}
                     ORDER BY posted_at DESC, job_id DESC
                     LIMIT ${SCANNED_DOCUMENT_COUNT}
                   ) AS newest
                   WHERE lexemes @@ (SELECT $8::tsquery)`,
    queries: [matchAll([...indexed, ...unindexed])],
  });
}

/**
 * Reads all of a range's matches through the lexeme index, then sorts them. `IS TRUE` keeps a condition
 * out of every index, and `(SELECT …)` hides a query from the planner, whose estimate for common terms
 * that rarely occur together would select a scan of the whole table.
 */
export function lookUpRange(database: Queryable, request: RangeRequest): Promise<Schemas['JobSummary'][]> {
  const { indexed, unindexed } = request.conditions;
  const indexConditions = indexed.map((_query, index) => `AND lexemes @@ (SELECT $${9 + index}::tsquery)`);
  return queryRange(database, request, {
    name: `look-up-job-search-range-${indexed.length}`,
    documentsSql: `SELECT job_id, posted_at
                   FROM job_search_documents
                   WHERE (${IN_RANGE_CONDITION} AND lexemes @@ (SELECT $8::tsquery)) IS TRUE
                     ${indexConditions.join(' ')}
                   ORDER BY posted_at DESC, job_id DESC`,
    queries: [matchAll(unindexed), ...indexed],
  });
}

export interface DocumentBounds {
  /** The last of the SCANNED_DOCUMENT_COUNT newest documents before the given keyset. */
  lastScanned: Keyset;
  oldestPostedAt: string;
}

/** Returns undefined when fewer than SCANNED_DOCUMENT_COUNT documents are older than `end`. */
export async function findDocumentBounds(
  database: Queryable,
  end: Keyset,
): Promise<DocumentBounds | undefined> {
  const { rows } = await database.query<{ postedAt: string; jobId: string; oldestPostedAt: string }>({
    name: 'find-job-search-bounds',
    text: `SELECT posted_at AS "postedAt", job_id AS "jobId",
                  (SELECT min(posted_at) FROM job_search_documents) AS "oldestPostedAt"
           FROM job_search_documents
           WHERE (posted_at, job_id) < ($1, $2)
           ORDER BY posted_at DESC, job_id DESC
           OFFSET ${SCANNED_DOCUMENT_COUNT - 1} LIMIT 1`,
    values: end,
  });
  const row = rows.at(0);
  return row && { lastScanned: [row.postedAt, row.jobId], oldestPostedAt: row.oldestPostedAt };
}

export interface ArrivalRange {
  arrivedAfter: Date | string;
  arrivedUntil: Date | string;
  limit: number;
}

export async function countArrivedMatches(
  database: Queryable,
  {
    viewer,
    conditions,
    postedSince,
  }: { viewer: Viewer; conditions: Conditions; postedSince: Date | undefined },
  { arrivedAfter, arrivedUntil, limit }: ArrivalRange,
): Promise<number> {
  const { rows } = await database.query<{ jobCount: number }>(
    `SELECT count(*)::int AS "jobCount"
     FROM (
       SELECT FROM job_search_documents AS documents
       JOIN jobs ON jobs.id = documents.job_id
       WHERE ${buildListedCondition('$2')} AND ${buildNotHiddenCondition('$1')}
         AND lexemes @@ $3::tsquery AND (lexemes @@ $4::tsquery) IS TRUE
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
