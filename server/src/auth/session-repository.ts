import type { SessionLocals } from '../api/types.ts';
import { DAY_MS, MINUTE_MS } from '../clock.ts';
import type { Queryable } from '../database/pool.ts';
import { hashToken } from './tokens.ts';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface TokenPair {
  accessToken: string;
  accessTokenExpiresAt: Date;
  refreshToken: string;
}

interface NewSession extends TokenPair {
  userId: string;
  createdAt: Date;
  expiresAt: Date;
}

/** Stores a session with its first tokens, and returns its ID. */
export async function insertSession(database: Queryable, session: NewSession): Promise<string> {
  const { rows } = await database.query<{ sessionId: string }>(
    `WITH session AS (
       INSERT INTO sessions (user_id, created_at, expires_at) VALUES ($1, $2, $3) RETURNING id
     ), access_token AS (
       INSERT INTO access_tokens (token_hash, session_id, expires_at) SELECT $4, id, $5 FROM session
     )
     INSERT INTO refresh_tokens (token_hash, session_id) SELECT $6, id FROM session
     RETURNING session_id AS "sessionId"`,
    [
      session.userId,
      session.createdAt,
      session.expiresAt,
      hashToken(session.accessToken),
      session.accessTokenExpiresAt,
      hashToken(session.refreshToken),
    ],
  );
  return rows[0].sessionId;
}

export async function findSessionByAccessToken(
  database: Queryable,
  accessToken: string,
  now: Date,
): Promise<SessionLocals | undefined> {
  const { rows } = await database.query<SessionLocals>({
    name: 'find-session-by-access-token',
    text: `SELECT sessions.user_id AS "userId", sessions.id AS "sessionId"
           FROM access_tokens JOIN sessions ON sessions.id = access_tokens.session_id
           WHERE access_tokens.token_hash = $1 AND access_tokens.expires_at > $2 AND sessions.expires_at > $2`,
    values: [hashToken(accessToken), now],
  });
  return rows[0];
}

export async function findSessionByRefreshToken(
  database: Queryable,
  refreshToken: string,
  now: Date,
): Promise<SessionLocals | undefined> {
  const { rows } = await database.query<SessionLocals>(
    `SELECT sessions.user_id AS "userId", sessions.id AS "sessionId"
     FROM refresh_tokens JOIN sessions ON sessions.id = refresh_tokens.session_id
     WHERE refresh_tokens.token_hash = $1 AND sessions.expires_at > $2`,
    [hashToken(refreshToken), now],
  );
  return rows[0];
}

/**
 * Stores `newTokens` if `refreshToken` is a child of the session's last used token, or is that token
 * itself, which a client sends again after a lost response. Returns false for any older token.
 */
export async function rotateTokens(
  database: Queryable,
  refreshToken: string,
  newTokens: TokenPair,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH session AS (
       UPDATE sessions SET last_used_refresh_token_hash = token.token_hash
       FROM refresh_tokens AS token
       WHERE token.token_hash = $1
         AND sessions.id = token.session_id
         AND (last_used_refresh_token_hash IS NOT DISTINCT FROM token.parent_token_hash
           OR last_used_refresh_token_hash = token.token_hash)
       RETURNING sessions.id
     ), access_token AS (
       INSERT INTO access_tokens (token_hash, session_id, expires_at) SELECT $2, id, $3 FROM session
     )
     INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash) SELECT $4, id, $1 FROM session`,
    [
      hashToken(refreshToken),
      hashToken(newTokens.accessToken),
      newTokens.accessTokenExpiresAt,
      hashToken(newTokens.refreshToken),
    ],
  );
  return rowCount === 1;
}

/** `token` is an access token or a refresh token. */
export async function deleteSessionByToken(database: Queryable, token: string): Promise<void> {
  await database.query(
    `DELETE FROM sessions
     WHERE id IN (
       SELECT session_id FROM access_tokens WHERE token_hash = $1
       UNION ALL
       SELECT session_id FROM refresh_tokens WHERE token_hash = $1
     )`,
    [hashToken(token)],
  );
}

/** Deletes the user's sessions, and each code or e-mailed link that could lead to a new one. */
export async function revokeUserAccess(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query('DELETE FROM email_tokens WHERE user_id = $1', [userId]);
  await transaction.query('DELETE FROM authorization_codes WHERE user_id = $1', [userId]);
  await transaction.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteExpiredCredentials(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM email_tokens WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM authorization_codes WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM access_tokens WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
