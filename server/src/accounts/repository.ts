import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';

export interface AuthenticatedUser {
  userId: string;
  passwordChangedAt: string;
}

interface StoredCredentials extends AuthenticatedUser {
  passwordHash: string;
}

/** Serialises a user's transactions without blocking inserts of rows that reference the user. */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Returns false when the password was replaced, or the account deleted, after `user` signed in. */
export async function lockUserIfPasswordUnchanged(
  transaction: Queryable,
  user: AuthenticatedUser,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'SELECT FROM users WHERE id = $1 AND password_changed_at = $2 FOR SHARE',
    [user.userId, user.passwordChangedAt],
  );
  return rowCount === 1;
}

/** Returns the new user's ID, or undefined when `email` already has an account. */
export async function insertUser(
  database: Queryable,
  { email, passwordHash }: { email: string; passwordHash: string },
  now: Date,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO users (email, password_hash, password_changed_at, created_at)
     VALUES ($1, $2, $3, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [email, passwordHash, now],
  );
  return rows[0]?.id;
}

export async function findAccount(
  database: Queryable,
  userId: string,
): Promise<Schemas['Account'] | undefined> {
  const { rows } = await database.query<Schemas['Account']>(
    `SELECT id, email, email_confirmed_at IS NOT NULL AS "isEmailConfirmed", created_at AS "createdAt"
     FROM users
     WHERE id = $1 AND deleted_at IS NULL`,
    [userId],
  );
  return rows[0];
}

export async function findCredentials(
  database: Queryable,
  email: string,
): Promise<StoredCredentials | undefined> {
  const { rows } = await database.query<StoredCredentials>(
    `SELECT id AS "userId", password_hash AS "passwordHash", password_changed_at AS "passwordChangedAt"
     FROM users
     WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export async function markEmailConfirmed(database: Queryable, userId: string, now: Date): Promise<void> {
  await database.query(
    'UPDATE users SET email_confirmed_at = $2 WHERE id = $1 AND email_confirmed_at IS NULL',
    [userId, now],
  );
}

/** Changes nothing when the password was replaced after `credentials` was read. */
export async function upgradePasswordHash(
  database: Queryable,
  credentials: StoredCredentials,
  newPasswordHash: string,
): Promise<void> {
  await database.query('UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2', [
    credentials.userId,
    credentials.passwordHash,
    newPasswordHash,
  ]);
}

export async function updatePassword(
  database: Queryable,
  userId: string,
  passwordHash: string,
  now: Date,
): Promise<void> {
  await database.query('UPDATE users SET password_hash = $2, password_changed_at = $3 WHERE id = $1', [
    userId,
    passwordHash,
    now,
  ]);
}

/** Clears the credentials, so that the address can be reused and nobody can sign in. */
export async function markUserDeleted(transaction: Queryable, userId: string, now: Date): Promise<void> {
  await transaction.query(
    `UPDATE users
     SET deleted_at = $2, email = NULL, password_hash = NULL, password_changed_at = NULL, auth_subject = NULL
     WHERE id = $1`,
    [userId, now],
  );
}

/** Foreign keys cascade the deletion to every row of the user. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

export async function isUserStored(database: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM users WHERE id = $1', [userId]);
  return rowCount === 1;
}
