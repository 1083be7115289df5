import { expect, vi } from 'vitest';
import { database } from '../support/server.ts';
import { WAIT_OPTIONS } from './server-process.ts';

/** Blocks writes to a table, which holds a request or task at a known point. */
export async function lockTable(tableName: string) {
  const client = await database.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  return {
    waitForBlockedWrite: () =>
      vi.waitFor(async () => {
        const { rowCount } = await database.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`,
        );
        expect(rowCount).toBeGreaterThan(0);
      }, WAIT_OPTIONS),
    async release() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}
