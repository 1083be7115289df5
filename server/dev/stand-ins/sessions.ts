import {
  deleteSessionByToken,
  insertSession,
  SESSION_LIFETIME_MS,
} from '../../src/auth/session-repository.ts';
import { generateToken } from '../../src/auth/tokens.ts';
import type { Dependencies } from '../../src/dependencies.ts';

interface DevSession {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

/** Starts a session without the hosted page. `accessToken` lasts as long as the session. */
export async function startDevSession(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  accessToken = generateToken(),
): Promise<DevSession> {
  const session = { userId, accessToken, refreshToken: generateToken() };
  const createdAt = clock.getNow();
  const expiresAt = new Date(createdAt.getTime() + SESSION_LIFETIME_MS);
  await deleteSessionByToken(database, accessToken);
  await insertSession(database, { ...session, createdAt, expiresAt, accessTokenExpiresAt: expiresAt });
  return session;
}
