import pg from 'pg';
import type { Logger } from 'pino';

export type Database = pg.Pool;
export type Queryable = Pick<pg.ClientBase, 'query'>;

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;
/** Client-side, for a server that stops answering and so cannot apply STATEMENT_TIMEOUT_MS. */
const QUERY_TIMEOUT_MS = 35_000;

// By default, pg sends a Date in the process's time zone and drops the seconds of a historical offset.
pg.defaults.parseInputDatesAsUTC = true;

/** Rows carry dates and timestamps as the ISO 8601 strings that the API returns. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, 'text', (text) => text);
  typeParsers.setTypeParser(TIMESTAMPTZ, 'text', (text) => parseTimestamp(text).toISOString());
  return typeParsers;
}

export function createPool(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // JIT compilation takes longer than any of this server's statements.
    options: '-c jit=off -c timezone=UTC',
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle connections only.
  pool.on('error', (error) => logger.warn({ err: error }, 'Removed an idle database connection'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Lost a database connection'));
  });
  return pool;
}
