import type { Schemas } from '../../api/types.ts';
import type { Queryable } from '../../database/pool.ts';
import { getPeriodLexeme, PERIOD_DURATIONS_MS } from './lexemes.ts';
import {
  findDocumentBounds,
  lookUpRange,
  scanRange,
  type Conditions,
  type DocumentBounds,
  type Keyset,
  type KeysetRange,
  type Viewer,
} from './repository.ts';
import { matchAny, matchLexeme, type TsQuery } from './tsquery.ts';

const MIN_KEYSET: Keyset = ['0001-01-01T00:00:00.000Z', ''];
const MAX_KEYSET: Keyset = ['9999-01-01T00:00:00.000Z', ''];

export interface MatchRequest {
  viewer: Viewer;
  conditions: Conditions;
  postedSince?: Date;
  /** The last job of the previous page. */
  after?: Keyset;
  limit: number;
}

interface TimeWindow extends KeysetRange {
  /** Restricts an index scan to the periods that cover the window. The last window needs none. */
  periodQueries: TsQuery[];
}

/** Divides the documents older than `lastScanned` into windows of growing duration, newest first. */
function listTimeWindows({ lastScanned, oldestPostedAt }: DocumentBounds): TimeWindow[] {
  const windows: TimeWindow[] = [];
  const anchorMs = Date.parse(lastScanned[0]);
  let end = lastScanned;
  for (const durationMs of PERIOD_DURATIONS_MS) {
    const startMs = (Math.floor(anchorMs / durationMs) - 1) * durationMs;
    if (startMs <= Date.parse(oldestPostedAt)) break;
    const start: Keyset = [new Date(startMs).toISOString(), ''];
    const periodLexemes = [startMs, anchorMs].map((timeMs) => getPeriodLexeme(durationMs, timeMs));
    windows.push({ start, end, periodQueries: [matchAny(periodLexemes.map(matchLexeme))] });
    end = start;
  }
  return [...windows, { start: MIN_KEYSET, end, periodQueries: [] }];
}

/**
 * Returns up to `limit` matching jobs, newest first.
 *
 * The lexeme index returns matches in no order, and sorting every match of a common term is slow. So the
 * newest documents are scanned first, and older ones are looked up one time window after another until
 * the limit is reached. The rows read then depend on `limit`, and not on the size of the catalogue.
 */
export async function findNewestMatches(
  database: Queryable,
  { viewer, conditions, postedSince, after = MAX_KEYSET, limit }: MatchRequest,
): Promise<Schemas['JobSummary'][]> {
  const oldestAllowed: Keyset = postedSince ? [postedSince.toISOString(), ''] : MIN_KEYSET;
  const clampStart = (start: Keyset): Keyset => (start[0] < oldestAllowed[0] ? oldestAllowed : start);

  const bounds = await findDocumentBounds(database, after);
  const scannedRange = { start: clampStart(bounds?.lastScanned ?? MIN_KEYSET), end: after };
  const jobs = await scanRange(database, { viewer, conditions, range: scannedRange, limit });

  for (const { start, end, periodQueries } of bounds ? listTimeWindows(bounds) : []) {
    if (jobs.length === limit || end[0] < oldestAllowed[0]) break;
    const windowJobs = await lookUpRange(database, {
      viewer,
      conditions: { ...conditions, indexed: [...periodQueries, ...conditions.indexed] },
      range: { start: clampStart(start), end },
      limit: limit - jobs.length,
    });
    jobs.push(...windowJobs);
  }
  return jobs;
}
