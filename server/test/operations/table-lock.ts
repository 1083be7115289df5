import { expect, vi } from 'vitest';
import { database } from '../support/server.ts';
import { WAIT_OPTIONS } from './server-process.ts';

/** `waitEvent` is 'relation' for a table lock, and 'transactionid' for a row lock. */
export function waitForBlockedStatement(waitEvent: 'relation' | 'transactionid') {
  return vi.waitFor(async () => {
    const { rowCount } = await database.query(
      'SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = $1',
      [waitEvent],
    );
    expect(rowCount).toBeGreaterThan(0);
  }, WAIT_OPTIONS);
}

/** Blocks writes to a table, which holds a request or task at a known point. */
export async function lockTable(tableName: string) {
  const client = await database.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  return {
    waitForBlockedWrite: () => waitForBlockedStatement('relation'),
    async release() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}
