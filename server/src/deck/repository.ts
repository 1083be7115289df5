import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import type { ItemKey } from '../feed/item-key.ts';

export interface DeckKey {
  userId: string;
  date: string;
}

export interface CardContent extends ItemKey {
  reason: string;
}

export interface PositionedCard extends CardContent {
  position: number;
}

export interface Card extends PositionedCard {
  id: string;
  state: Schemas['CardState'];
}

export async function listCards(database: Queryable, { userId, date }: DeckKey): Promise<Card[]> {
  const { rows } = await database.query<Card>({
    name: 'list-cards',
    text: `SELECT id, item_type AS "itemType", item_id AS "itemId", position, state, reason
     FROM deck_cards
     WHERE user_id = $1 AND date = $2 AND position IS NOT NULL
     ORDER BY position`,
    values: [userId, date],
  });
  return rows;
}

export async function markDeckRequested(
  database: Queryable,
  { userId, date }: DeckKey,
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE decks SET requested_at = $3 WHERE user_id = $1 AND date = $2 AND requested_at IS NULL',
    [userId, date, now],
  );
}

/** Makes `cards` the whole deck. An item that already has a card on that date keeps the card's ID and state. */
export async function replaceCards(
  transaction: Queryable,
  { userId, date }: DeckKey,
  cards: PositionedCard[],
): Promise<void> {
  await transaction.query('INSERT INTO decks (user_id, date) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    userId,
    date,
  ]);
  await transaction.query('UPDATE deck_cards SET position = NULL WHERE user_id = $1 AND date = $2', [
    userId,
    date,
  ]);
  await transaction.query(
    `INSERT INTO deck_cards (user_id, date, item_type, item_id, position, reason)
     SELECT $1, $2, "itemType", "itemId", position, reason
     FROM json_to_recordset($3) AS card ("itemType" text, "itemId" text, position smallint, reason text)
     ON CONFLICT (user_id, date, item_type, item_id) DO UPDATE SET position = excluded.position, reason = excluded.reason`,
    [userId, date, JSON.stringify(cards)],
  );
}

/** Returns one company ID for each job, so an ID can repeat. */
export async function listCompanyIds(database: Queryable, jobIds: string[]): Promise<string[]> {
  const { rows } = await database.query<{ companyId: string }>(
    'SELECT company_id AS "companyId" FROM jobs WHERE id = ANY($1)',
    [jobIds],
  );
  return rows.map((row) => row.companyId);
}
