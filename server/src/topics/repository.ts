import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';

export async function listTopics(database: Queryable): Promise<Schemas['Topic'][]> {
  const { rows } = await database.query<Schemas['Topic']>('SELECT id, name FROM topics ORDER BY sort_order');
  return rows;
}

export async function upsertTopics(database: Queryable, topics: Schemas['Topic'][]): Promise<void> {
  await database.query(
    `INSERT INTO topics (id, name)
     SELECT id, trim(name) FROM json_to_recordset($1) AS topic (id text, name text)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
    [JSON.stringify(topics)],
  );
}
