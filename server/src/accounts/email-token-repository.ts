import { hashToken } from '../auth/tokens.ts';
import type { Queryable } from '../database/pool.ts';
import { lockUser } from './repository.ts';

export type EmailPurpose = 'confirm_email' | 'reset_password';

interface EmailToken {
  token: string;
  purpose: EmailPurpose;
}

interface TokenOwner {
  userId: string;
  email: string;
}

export async function insertEmailToken(
  database: Queryable,
  userId: string,
  { token, purpose }: EmailToken,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO email_tokens (token_hash, user_id, purpose, expires_at) VALUES ($1, $2, $3, $4)',
    [hashToken(token), userId, purpose, expiresAt],
  );
}

export async function findEmailTokenOwner(
  database: Queryable,
  { token, purpose }: EmailToken,
  now: Date,
): Promise<TokenOwner | undefined> {
  const { rows } = await database.query<TokenOwner>(
    `SELECT users.id AS "userId", users.email
     FROM email_tokens JOIN users ON users.id = email_tokens.user_id
     WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3 AND users.deleted_at IS NULL`,
    [hashToken(token), purpose, now],
  );
  return rows[0];
}

/** Deletes a valid token and returns its owner. Of concurrent calls, only one receives the owner. */
export async function consumeEmailToken(
  transaction: Queryable,
  emailToken: EmailToken,
  now: Date,
): Promise<TokenOwner | undefined> {
  const owner = await findEmailTokenOwner(transaction, emailToken, now);
  if (!owner) return undefined;

  // Every transaction locks the user before the user's tokens, so that none of them deadlock.
  await lockUser(transaction, owner.userId);
  const { rowCount } = await transaction.query('DELETE FROM email_tokens WHERE token_hash = $1', [
    hashToken(emailToken.token),
  ]);
  return rowCount === 1 ? owner : undefined;
}
