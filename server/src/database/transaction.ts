import type { Database, Queryable } from './pool.ts';

export async function runInTransaction<Result>(
  database: Database,
  runStatements: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys a connection that could not roll back.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
