import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { onTestFinished } from 'vitest';
import { insertUser, markEmailConfirmed } from '../../src/accounts/repository.ts';
import { hashPassword } from '../../src/auth/passwords.ts';
import { insertSession } from '../../src/auth/session-repository.ts';
import { generateToken } from '../../src/auth/tokens.ts';
import { app, clock, database } from './server.ts';

export const PASSWORD = 'a valid test password';

const passwordHash = await hashPassword(PASSWORD);

/** Lets a test move the clock without having to refresh its tokens. */
const EXPIRY_TIME = new Date('2100-01-01T00:00:00Z');

/** Signs the user in on another device. */
export async function createSession(userId: string) {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  const sessionId = await insertSession(database, {
    ...tokens,
    userId,
    createdAt: clock.getNow(),
    expiresAt: EXPIRY_TIME,
    accessTokenExpiresAt: EXPIRY_TIME,
  });
  return { ...tokens, sessionId, authHeaders: { Authorization: `Bearer ${tokens.accessToken}` } };
}

/** Creates a signed-in user who has no profile. */
export async function createAccount({ email = `${randomUUID()}@example.com`, isEmailConfirmed = true } = {}) {
  const id = await insertUser(database, { email, passwordHash }, clock.getNow());
  assert(id, `${email} already has an account`);
  if (isEmailConfirmed) await markEmailConfirmed(database, id, clock.getNow());
  return { id, email, ...(await createSession(id)) };
}

export function fetchAccount(accessToken: string) {
  return request(app).get('/me').auth(accessToken, { type: 'bearer' });
}

export async function countRows(tableName: string): Promise<number> {
  const { rows } = await database.query(`SELECT count(*)::int AS "rowCount" FROM ${tableName}`);
  return rows[0].rowCount;
}

/** Searches every column of every table, including those of the task queue. */
export async function findTablesContaining(text: string) {
  const { rows: tables } = await database.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name
     FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker') ORDER BY 1`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await database.query(
      `SELECT FROM ${name} AS item WHERE strpos(item::text, $1) > 0 OR strpos(item::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

/** Makes each statement on the table fail until the test ends. */
export async function renameTableTemporarily(tableName: string) {
  await database.query(`ALTER TABLE ${tableName} RENAME TO renamed_table`);
  onTestFinished(async () => {
    await database.query(`ALTER TABLE renamed_table RENAME TO ${tableName}`);
  });
}
