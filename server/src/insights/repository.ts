import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { NotFoundError } from '../http/errors.ts';
import { INSIGHT_ITEM_COLUMNS_SQL, IS_INSIGHT_PUBLISHED_SQL } from './insight-sql.ts';

const RELATED_ITEM_COUNT = 4;
const RELATED_CANDIDATE_COUNT = 100;

export interface InsightKey {
  itemType: Schemas['InsightType'];
  itemId: string;
}

interface InsightsByType {
  interview: Schemas['Interview'];
  blog: Schemas['BlogPost'];
  news: Schemas['NewsArticle'];
}

export async function getInsight<ItemType extends Schemas['InsightType']>(
  database: Queryable,
  itemType: ItemType,
  itemId: string,
): Promise<InsightsByType[ItemType]> {
  const { rows } = await database.query<{ insight: InsightsByType[ItemType] }>(
    `SELECT summary_fields::jsonb || detail_fields::jsonb AS insight
     FROM insights
     WHERE item_type = $1 AND id = $2 AND ${IS_INSIGHT_PUBLISHED_SQL}`,
    [itemType, itemId],
  );
  if (rows.length === 0)
    throw new NotFoundError('insight_not_found', `No published ${itemType} item has id "${itemId}"`);
  return rows[0].insight;
}

/** Of the newest items that share a topic (any item, if `topics` is empty), those that share the most. */
export async function listRelatedInsights(
  database: Queryable,
  { itemType, itemId }: InsightKey,
  topics: string[],
): Promise<Schemas['InsightItem'][]> {
  const { rows } = await database.query<Schemas['InsightItem']>(
    `SELECT ${INSIGHT_ITEM_COLUMNS_SQL}
     FROM (
       SELECT * FROM insights
       WHERE ${IS_INSIGHT_PUBLISHED_SQL} AND (item_type, id) <> ($1, $2) AND (topics && $3 OR $3 = '{}')
       ORDER BY published_at DESC
       LIMIT ${RELATED_CANDIDATE_COUNT}
     ) AS insights
     ORDER BY (SELECT count(*) FROM unnest(topics) AS topic WHERE topic = ANY($3)) DESC, published_at DESC, id
     LIMIT ${RELATED_ITEM_COUNT}`,
    [itemType, itemId, topics],
  );
  return rows;
}

export async function listBlogCategories(database: Queryable): Promise<string[]> {
  // A loose index scan: one index probe for each category, however many posts exist.
  const { rows } = await database.query<{ slug: string }>(
    `WITH RECURSIVE categories (slug) AS (
       SELECT min(category) FROM insights WHERE ${IS_INSIGHT_PUBLISHED_SQL}
       UNION ALL
       SELECT (SELECT min(category) FROM insights WHERE ${IS_INSIGHT_PUBLISHED_SQL} AND category > slug)
       FROM categories
       WHERE slug IS NOT NULL
     )
     SELECT slug FROM categories WHERE slug <> ''`,
  );
  return rows.map((row) => row.slug);
}
