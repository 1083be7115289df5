import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { insertUser, markEmailConfirmed } from '../../src/accounts/repository.ts';
import { hashPassword } from '../../src/auth/passwords.ts';
import { insertSession } from '../../src/auth/session-repository.ts';
import { generateToken } from '../../src/auth/tokens.ts';
import { clock, database } from './server.ts';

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
