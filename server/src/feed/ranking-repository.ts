import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import type { DatedItem } from './score.ts';

export interface TopicMatch {
  topicMatchCount: number;
  /** A PostgreSQL array literal. It only returns to the database, so it is not parsed. */
  topicSetIds: string;
}

/** An exclusive upper bound in index order. Empty strings sort before every item of the same time. */
export interface EntryBound {
  publishedAtMs: number;
  itemType: string;
  itemId: string;
}

interface EntryQuery {
  scopes: string[];
  topicSetIds: string;
  startMs: number;
  end: EntryBound;
  now: Date;
  limit: number;
}

/** The scopes under which `build_ranked_job` indexes the jobs of `kind` that have one of `locationKeys`. */
export function getLocationScopes(kind: Schemas['JobKind'], locationKeys: string[]): string[] {
  return locationKeys.map((locationKey) => `${kind}:${locationKey}`);
}

/** Groups all topic sets by the number of `topics` that they contain. */
export async function listTopicMatches(database: Queryable, topics: string[]): Promise<TopicMatch[]> {
  const matchCountSql = topics.map((_topic, index) => `($${index + 1} = ANY(topics))::int`).join(' + ');
  const { rows } = await database.query<TopicMatch>(
    `SELECT ${matchCountSql} AS "topicMatchCount", array_agg(id)::text AS "topicSetIds"
     FROM topic_sets
     GROUP BY "topicMatchCount"`,
    topics,
  );
  return rows;
}

/** PostgreSQL reads "Infinity" and "-Infinity" as timestamps. */
function formatTimestamp(timeMs: number): string {
  return Number.isFinite(timeMs) ? new Date(timeMs).toISOString() : String(timeMs);
}

const NEWEST_FIRST_SQL = 'ORDER BY published_at DESC, item_type DESC, item_id DESC';

const GROUP_ENTRIES_SQL = `
  SELECT published_at, item_type, item_id
  FROM ranking_entries
  WHERE scope = groups.scope AND topic_set_id = groups.topic_set_id
    AND published_at >= $3 AND (published_at, item_type, item_id) < ($4, $5, $6)
    AND listed_from <= $7 AND listed_until > $7
  ${NEWEST_FIRST_SQL}`;

/** The newest `limit` entries of all groups are in the `limit` groups that have the newest first entries. */
export async function listNewestEntries(
  database: Queryable,
  { scopes, topicSetIds, startMs, end, now, limit }: EntryQuery,
): Promise<DatedItem[]> {
  const { rows } = await database.query<DatedItem>({
    name: 'list-newest-entries',
    text: `WITH newest_groups AS (
       SELECT scope, topic_set_id
       FROM ranking_groups AS groups, LATERAL (${GROUP_ENTRIES_SQL} LIMIT 1) AS first_entry
       -- IS TRUE keeps this a hashed filter; an index condition would probe every pair of scope and topic set.
       WHERE scope = ANY($1) AND (topic_set_id IN (SELECT unnest($2::int[]))) IS TRUE
       ${NEWEST_FIRST_SQL}
       LIMIT $8
     )
     SELECT item_type AS "itemType", item_id AS "itemId",
       round(date_part('epoch', published_at) * 1000) AS "publishedAtMs"
     FROM newest_groups AS groups, LATERAL (${GROUP_ENTRIES_SQL} LIMIT $8) AS entries
     ${NEWEST_FIRST_SQL}
     LIMIT $8`,
    values: [
      scopes,
      topicSetIds,
      formatTimestamp(startMs),
      formatTimestamp(end.publishedAtMs),
      end.itemType,
      end.itemId,
      now,
      limit,
    ],
  });
  return rows;
}
