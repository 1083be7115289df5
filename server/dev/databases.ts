import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/graddeck_dev';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function generateDatabaseUrl(namePrefix: string): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `${namePrefix}_${randomBytes(6).toString('hex')}`);
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount) return;

  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
