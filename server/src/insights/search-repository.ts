import { z } from 'zod';
import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { timestampSchema } from '../http/date-schemas.ts';
import { INSIGHT_ITEM_COLUMNS_SQL, IS_INSIGHT_PUBLISHED_SQL } from './insight-sql.ts';

/** An item's publishedAt, itemType and itemId. */
export const insightKeysetSchema = z.tuple([timestampSchema, z.string(), z.string()]);

interface InsightSearch {
  words: string[];
  abbreviations: string[];
  /** Selects the items whose title matches, or the other matches. Every item matches empty `words` by title. */
  isTitleMatch: boolean;
  itemType?: Schemas['InsightType'];
  category?: string;
  after?: z.infer<typeof insightKeysetSchema>;
}

// Every word matches by its stem; the last may instead match as a prefix. Abbreviations match exactly.
// The subquery hides the value from the planner, which overestimates a prefix and then reads every row.
const TEXT_QUERY_SQL = `(SELECT
  $9::tsquery && plainto_tsquery('english', $1) &&
  (plainto_tsquery('english', $2) || to_tsquery('simple', quote_literal($2) || ':*'))
)`;

export async function findMatchingInsights(
  database: Queryable,
  { words, abbreviations, isTitleMatch, itemType, category, after }: InsightSearch,
  limit: number,
): Promise<Schemas['InsightItem'][]> {
  const matchSql = isTitleMatch
    ? `$2::text IS NULL OR title_terms @@ ${TEXT_QUERY_SQL}`
    : `all_terms @@ ${TEXT_QUERY_SQL} AND NOT title_terms @@ ${TEXT_QUERY_SQL}`;
  const [afterPublishedAt, afterItemType, afterItemId] = after ?? [];
  const { rows } = await database.query<Schemas['InsightItem']>(
    `SELECT ${INSIGHT_ITEM_COLUMNS_SQL}
     FROM insights
     WHERE ${IS_INSIGHT_PUBLISHED_SQL}
       AND (${matchSql})
       AND ($3::text IS NULL OR item_type = $3)
       AND ($4::text IS NULL OR category = $4)
       AND ($5::timestamptz IS NULL OR (published_at, item_type, id) < ($5, $6, $7))
     ORDER BY published_at DESC, item_type DESC, id DESC
     LIMIT $8`,
    [
      words.slice(0, -1).join(' '),
      words.at(-1),
      itemType,
      category,
      afterPublishedAt,
      afterItemType,
      afterItemId,
      limit,
      abbreviations.join(' & '),
    ],
  );
  return rows;
}
