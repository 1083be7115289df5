import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { INSIGHT_ITEM_COLUMNS_SQL } from '../insights/insight-sql.ts';
import type { InsightKey } from '../insights/repository.ts';

const SELECT_SAVED_INSIGHTS_SQL = `
  SELECT ${INSIGHT_ITEM_COLUMNS_SQL}, created_at AS "createdAt", is_withdrawn AS "isWithdrawn"
  FROM saved_insights
  JOIN insights ON insights.item_type = saved_insights.item_type AND insights.id = item_id
  WHERE user_id = $1`;

export async function listSavedInsights(
  database: Queryable,
  userId: string,
): Promise<Schemas['SavedInsight'][]> {
  const { rows } = await database.query<Schemas['SavedInsight']>(
    `${SELECT_SAVED_INSIGHTS_SQL} ORDER BY created_at DESC, item_id`,
    [userId],
  );
  return rows;
}

export async function findSavedInsight(
  database: Queryable,
  userId: string,
  { itemType, itemId }: InsightKey,
): Promise<Schemas['SavedInsight'] | undefined> {
  const { rows } = await database.query<Schemas['SavedInsight']>(
    `${SELECT_SAVED_INSIGHTS_SQL} AND insights.item_type = $2 AND item_id = $3`,
    [userId, itemType, itemId],
  );
  return rows[0];
}

export async function insertSavedInsight(
  database: Queryable,
  userId: string,
  { itemType, itemId }: InsightKey,
  createdAt: Date,
): Promise<{ isNew: boolean }> {
  const { rowCount } = await database.query(
    `INSERT INTO saved_insights (user_id, item_type, item_id, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [userId, itemType, itemId, createdAt],
  );
  return { isNew: rowCount === 1 };
}

export async function deleteSavedInsight(
  database: Queryable,
  userId: string,
  { itemType, itemId }: InsightKey,
): Promise<void> {
  await database.query('DELETE FROM saved_insights WHERE user_id = $1 AND item_type = $2 AND item_id = $3', [
    userId,
    itemType,
    itemId,
  ]);
}
