import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';

export type ImportedAccount = Schemas['AccountInput'];

/** Reads parameter $1, a JSON array of ImportedAccount. */
const IMPORTED_ROWS_SQL = `json_to_recordset($1)
  AS imported ("authSubject" text, email text, "passwordHash" text, "passwordChangedAt" timestamptz(3))`;

export async function recordDeletedAuthSubject(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query(
    `INSERT INTO deleted_auth_subjects (auth_subject_hash)
     SELECT sha256(convert_to(auth_subject, 'UTF8')) FROM users WHERE id = $1 AND auth_subject IS NOT NULL`,
    [userId],
  );
}

/** Blocks other imports, and the deletion of these accounts, until the transaction ends. */
export async function lockImportedAccounts(transaction: Queryable, authSubjects: string[]): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('import_accounts'))`);
  await transaction.query('SELECT FROM users WHERE auth_subject = ANY($1) FOR NO KEY UPDATE', [authSubjects]);
}

export async function findDeletedAuthSubjects(
  transaction: Queryable,
  authSubjects: string[],
): Promise<Set<string>> {
  const { rows } = await transaction.query<{ authSubject: string }>(
    `SELECT auth_subject AS "authSubject"
     FROM unnest($1::text[]) AS auth_subject
     JOIN deleted_auth_subjects ON auth_subject_hash = sha256(convert_to(auth_subject, 'UTF8'))`,
    [authSubjects],
  );
  return new Set(rows.map((row) => row.authSubject));
}

/** Moves each linked user to the imported address if it is unused, and invalidates links sent to the old one. */
export async function updateChangedEmails(
  transaction: Queryable,
  accounts: ImportedAccount[],
): Promise<void> {
  await transaction.query(
    `WITH changed_users AS (
       UPDATE users SET email = imported.email
       FROM ${IMPORTED_ROWS_SQL}
       WHERE users.auth_subject = imported."authSubject"
         AND NOT EXISTS (SELECT FROM users AS owner WHERE owner.email = imported.email)
       RETURNING users.id
     )
     DELETE FROM email_tokens WHERE user_id IN (SELECT id FROM changed_users)`,
    [JSON.stringify(accounts)],
  );
}

/** For each new `authSubject`, links the unlinked user who has its address, or else creates a user. */
export async function insertOrLinkUsers(
  transaction: Queryable,
  accounts: ImportedAccount[],
  now: Date,
): Promise<void> {
  await transaction.query(
    `INSERT INTO users (auth_subject, email, password_hash, password_changed_at, email_confirmed_at, created_at)
     SELECT "authSubject", email, "passwordHash", "passwordChangedAt", $2, $2
     FROM ${IMPORTED_ROWS_SQL}
     WHERE NOT EXISTS (SELECT FROM users WHERE auth_subject = imported."authSubject")
     ON CONFLICT (email) DO UPDATE SET auth_subject = excluded.auth_subject WHERE users.auth_subject IS NULL`,
    [JSON.stringify(accounts), now],
  );
}

/** Returns the `authSubject` of an account whose address belongs to a different user. */
export async function findConflictingAuthSubject(
  transaction: Queryable,
  accounts: ImportedAccount[],
): Promise<string | undefined> {
  const { rows } = await transaction.query<{ authSubject: string }>(
    `SELECT "authSubject"
     FROM ${IMPORTED_ROWS_SQL}
     JOIN users USING (email)
     WHERE users.auth_subject IS DISTINCT FROM imported."authSubject"
     LIMIT 1`,
    [JSON.stringify(accounts)],
  );
  return rows[0]?.authSubject;
}

/**
 * Stores each password that is newer than the user's, and returns those users' IDs. Anyone can have
 * created an unconfirmed account, so its password is always replaced.
 */
export async function replaceOutdatedPasswords(
  transaction: Queryable,
  accounts: ImportedAccount[],
  now: Date,
): Promise<string[]> {
  const { rows } = await transaction.query<{ id: string }>(
    `UPDATE users
     SET password_hash = imported."passwordHash",
         password_changed_at = imported."passwordChangedAt",
         email_confirmed_at = coalesce(email_confirmed_at, $2)
     FROM ${IMPORTED_ROWS_SQL}
     WHERE users.auth_subject = imported."authSubject"
       AND (email_confirmed_at IS NULL OR password_changed_at < imported."passwordChangedAt")
     RETURNING users.id`,
    [JSON.stringify(accounts), now],
  );
  return rows.map((row) => row.id);
}
