import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import type { ItemKey } from '../feed/item-key.ts';
import { NotFoundError } from '../http/errors.ts';

export interface CardStateRecord extends ItemKey {
  id: string;
  userId: string;
  state: Schemas['CardState'];
  hasCreatedSave: boolean;
}

/** Also finds cards of earlier dates, and cards that have left their deck. */
export async function getCardState(
  database: Queryable,
  userId: string,
  cardId: string,
): Promise<CardStateRecord> {
  const { rows } = await database.query<CardStateRecord>(
    `SELECT id, user_id AS "userId", item_type AS "itemType", item_id AS "itemId", state,
       has_created_save AS "hasCreatedSave"
     FROM deck_cards
     WHERE user_id = $1 AND id = $2`,
    [userId, cardId],
  );
  if (rows.length === 0) throw new NotFoundError('card_not_found', `No card has id "${cardId}"`);
  return rows[0];
}

export async function updateCardState(
  database: Queryable,
  { id, state, hasCreatedSave }: CardStateRecord,
): Promise<void> {
  await database.query('UPDATE deck_cards SET state = $2, has_created_save = $3 WHERE id = $1', [
    id,
    state,
    hasCreatedSave,
  ]);
}

/** A null `dismissedAt` keeps a dismissal that was made through another card of the same item. */
export async function upsertSeenItem(
  database: Queryable,
  { userId, itemType, itemId }: CardStateRecord,
  dismissedAt: Date | null,
): Promise<void> {
  await database.query(
    `INSERT INTO seen_items (user_id, item_type, item_id, dismissed_at, duplicate_key)
     VALUES ($1, $2, $3, $4, (SELECT duplicate_key FROM jobs WHERE $2 = 'job' AND id = $3))
     ON CONFLICT (user_id, item_type, item_id) DO UPDATE
     SET dismissed_at = coalesce(excluded.dismissed_at, seen_items.dismissed_at), duplicate_key = excluded.duplicate_key`,
    [userId, itemType, itemId, dismissedAt],
  );
}

export async function clearDismissal(
  database: Queryable,
  { userId, itemType, itemId }: CardStateRecord,
): Promise<void> {
  await database.query(
    'UPDATE seen_items SET dismissed_at = NULL WHERE user_id = $1 AND item_type = $2 AND item_id = $3',
    [userId, itemType, itemId],
  );
}
