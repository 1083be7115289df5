import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from './pool.ts';

const RETRY_INTERVAL_MS = 1000;
// Socket errors, then SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, statement timeout).
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;
// pg gives its own connection errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? UNAVAILABLE_CODE_PATTERN.test(String(error.code))
    : UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}

export async function waitForDatabase(database: Database, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await database.query('SELECT 1');
      return;
    } catch {
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}
