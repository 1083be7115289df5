import type { Schemas } from '../api/types.ts';
import { DAY_MS } from '../clock.ts';
import type { Queryable } from '../database/pool.ts';
import { INSIGHT_ITEM_COLUMNS_SQL, IS_INSIGHT_PUBLISHED_SQL } from '../insights/insight-sql.ts';
import {
  buildJobSummarySql,
  buildListedCondition,
  buildNotHiddenCondition,
  buildOpenCondition,
} from '../jobs/job-sql.ts';
import { formatItemKey, type ItemKey } from './item-key.ts';
import type { Viewer } from './viewer.ts';

const DISMISSAL_DURATION_MS = 30 * DAY_MS;

export interface ItemAttributes extends ItemKey {
  topics: string[];
  /** Empty for an insight. */
  locationKeys: string[];
  /** Null for an insight. */
  companyId: string | null;
  isSaved: boolean;
  isSeen: boolean;
}

const REQUESTED_ITEMS_SQL = 'unnest($1::text[], $2::text[]) AS requested (item_type, id)';

/** The user has the job, or an open duplicate of it, in `tableName`. A repost of a closed job is a new vacancy. */
export function buildUserJobCondition(
  tableName: 'favourites' | 'applications',
  userIdSql: string,
  nowSql: string,
): string {
  return `jobs.duplicate_key IN (
    SELECT duplicate_key FROM ${tableName} JOIN jobs ON jobs.id = job_id
    WHERE user_id = ${userIdSql} AND ${buildOpenCondition(nowSql)}
  )`;
}

function getKeyColumns(keys: ItemKey[]): [string[], string[]] {
  return [keys.map((key) => key.itemType), keys.map((key) => key.itemId)];
}

/** An inner join by item key, in the order of `items`. */
function joinByItemKey<Item extends ItemKey, Row extends ItemKey>(
  items: Item[],
  rows: Row[],
): (Item & Row)[] {
  const rowsByKey = new Map(rows.map((row) => [formatItemKey(row), row]));
  return items.flatMap((item) => {
    const row = rowsByKey.get(formatItemKey(item));
    return row ? [{ ...item, ...row }] : [];
  });
}

/**
 * Keeps the items that the viewer's feed and unswiped cards may show: listed jobs and published insights, except
 * recent dismissals, jobs with an application, duplicates of both, and jobs of hidden companies.
 */
export async function filterAvailableItems<Item extends ItemKey>(
  database: Queryable,
  { profile, now }: Viewer,
  items: Item[],
): Promise<(Item & ItemAttributes)[]> {
  if (items.length === 0) return [];
  const { rows } = await database.query<ItemAttributes>({
    name: 'filter-available-items',
    text: `WITH available_items AS (
       SELECT item_type, id, topics, location_keys, company_id,
         ${buildUserJobCondition('favourites', '$3', '$4')} AS is_saved
       FROM ${REQUESTED_ITEMS_SQL} JOIN jobs USING (id)
       WHERE item_type = 'job' AND ${buildListedCondition('$4')} AND ${buildNotHiddenCondition('$3')}
         AND NOT ${buildUserJobCondition('applications', '$3', '$4')}
         AND duplicate_key NOT IN (
           SELECT duplicate_key FROM seen_items WHERE user_id = $3 AND item_type = 'job' AND dismissed_at > $5
         )
       UNION ALL
       SELECT item_type, id, topics, '{}', NULL,
         EXISTS (SELECT FROM saved_insights WHERE (user_id, item_type, item_id) = ($3, insights.item_type, insights.id))
       FROM ${REQUESTED_ITEMS_SQL} JOIN insights USING (item_type, id)
       WHERE ${IS_INSIGHT_PUBLISHED_SQL}
     )
     SELECT items.item_type AS "itemType", id AS "itemId", topics, location_keys AS "locationKeys",
       company_id AS "companyId", is_saved AS "isSaved", seen.item_id IS NOT NULL AS "isSeen"
     FROM available_items AS items
     LEFT JOIN seen_items AS seen ON (seen.user_id, seen.item_type, seen.item_id) = ($3, items.item_type, items.id)
     WHERE seen.dismissed_at IS NULL OR seen.dismissed_at <= $5`,
    values: [...getKeyColumns(items), profile.userId, now, new Date(now.getTime() - DISMISSAL_DURATION_MS)],
  });
  return joinByItemKey(items, rows);
}

/** Adds each item's summary, also for a closed job or a withdrawn insight. */
export async function attachContent<Item extends ItemKey>(
  database: Queryable,
  items: Item[],
  now: Date,
): Promise<(Item & Schemas['ContentItem'])[]> {
  const { rows } = await database.query<Schemas['ContentItem']>({
    name: 'attach-content',
    text: `SELECT ${INSIGHT_ITEM_COLUMNS_SQL} FROM ${REQUESTED_ITEMS_SQL} JOIN insights USING (item_type, id)
     UNION ALL
     SELECT item_type, id, ${buildJobSummarySql('$3')} FROM ${REQUESTED_ITEMS_SQL} JOIN jobs USING (id)
     WHERE item_type = 'job'`,
    values: [...getKeyColumns(items), now],
  });
  return joinByItemKey(items, rows);
}
