import type { AuthenticatedUser } from '../accounts/repository.ts';
import type { Queryable } from '../database/pool.ts';
import { hashToken } from './tokens.ts';

interface CodeGrant extends AuthenticatedUser {
  redirectUri: string;
  codeChallenge?: string;
}

export async function insertAuthorizationCode(
  database: Queryable,
  code: string,
  grant: CodeGrant,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO authorization_codes
       (code_hash, user_id, password_changed_at, redirect_uri, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      hashToken(code),
      grant.userId,
      grant.passwordChangedAt,
      grant.redirectUri,
      grant.codeChallenge,
      expiresAt,
    ],
  );
}

export async function findCodeGrant(
  database: Queryable,
  code: string,
  now: Date,
): Promise<CodeGrant | undefined> {
  const { rows } = await database.query<CodeGrant>(
    `SELECT user_id AS "userId", password_changed_at AS "passwordChangedAt",
            redirect_uri AS "redirectUri", code_challenge AS "codeChallenge"
     FROM authorization_codes
     WHERE code_hash = $1 AND expires_at > $2`,
    [hashToken(code), now],
  );
  return rows[0];
}

/** Returns false when another request has already deleted `code`. */
export async function deleteAuthorizationCode(database: Queryable, code: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM authorization_codes WHERE code_hash = $1', [
    hashToken(code),
  ]);
  return rowCount === 1;
}
