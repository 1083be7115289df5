import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { formatItemKey, type ItemKey, type ItemType } from '../feed/item-key.ts';
import { IS_INSIGHT_PUBLISHED_SQL } from '../insights/insight-sql.ts';

/** Adds `description` to each job and `body` to each published blog post, so that a deck is readable offline. */
export async function attachFullText<Card extends Schemas['ContentItem']>(
  database: Queryable,
  cards: Card[],
): Promise<Card[]> {
  const listItemIds = (itemType: ItemType): string[] =>
    cards.filter((card) => card.itemType === itemType).map((card) => card.itemId);
  const { rows } = await database.query<ItemKey & { fields: object }>(
    `SELECT 'job' AS "itemType", id AS "itemId", json_build_object('description', description) AS fields
     FROM jobs
     WHERE id = ANY($1)
     UNION ALL
     SELECT item_type, id, detail_fields
     FROM insights
     WHERE item_type = 'blog' AND id = ANY($2) AND ${IS_INSIGHT_PUBLISHED_SQL}`,
    [listItemIds('job'), listItemIds('blog')],
  );
  const fieldsByKey = new Map(rows.map((row) => [formatItemKey(row), row.fields]));
  return cards.map((card) => ({ ...card, item: { ...card.item, ...fieldsByKey.get(formatItemKey(card)) } }));
}
