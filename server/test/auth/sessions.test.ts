import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { countRows, createAccount, createSession, fetchAccount } from '../support/accounts.ts';
import {
  completeSignUp,
  postForm,
  receiveEmailLink,
  refreshTokens,
  submitSignIn,
} from '../support/hosted-flow.ts';
import { app, clock, runScheduledTask } from '../support/server.ts';

async function rotateRefreshToken(refreshToken: string): Promise<string> {
  return (await refreshTokens(refreshToken).expect(200)).body.refresh_token;
}

describe('access tokens', () => {
  it('are required', async () => {
    expect(await request(app).get('/me')).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
  });

  it.each([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 401],
  ])('at the age of %i ms give status %i', async (ageMs, status) => {
    const tokens = await completeSignUp();
    clock.advance(ageMs);

    expect((await fetchAccount(tokens.access_token)).status).toBe(status);
  });

  it('are not interchangeable with refresh tokens', async () => {
    const { accessToken, refreshToken } = await createAccount();

    expect((await fetchAccount(refreshToken)).status).toBe(401);
    expect((await refreshTokens(accessToken)).status).toBe(400);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const tokens = await completeSignUp();
    clock.advance(DAY_MS);

    const { body } = await refreshTokens(tokens.refresh_token);

    expect(body.user_id).toBe(tokens.user_id);
    expect((await fetchAccount(body.access_token)).status).toBe(200);
  });

  it('accepts a request without client_id', async () => {
    const { refreshToken } = await createAccount();

    const response = await postForm('/auth/refresh', {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });

    expect(response.status).toBe(200);
  });

  it('keeps the session when a response is lost and the client retries the next day', async () => {
    const { refreshToken } = await createAccount();
    await rotateRefreshToken(refreshToken);
    clock.advance(DAY_MS);

    const retriedToken = await rotateRefreshToken(refreshToken);

    expect((await refreshTokens(retriedToken)).status).toBe(200);
  });

  it.each([0, 1])('accepts result %i of two concurrent refreshes', async (index) => {
    const { refreshToken } = await createAccount();

    const newTokens = await Promise.all([rotateRefreshToken(refreshToken), rotateRefreshToken(refreshToken)]);

    expect((await refreshTokens(newTokens[index])).status).toBe(200);
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const { accessToken, refreshToken } = await createAccount();
    const latestToken = await rotateRefreshToken(await rotateRefreshToken(refreshToken));

    await refreshTokens(refreshToken).expect(400);

    expect((await refreshTokens(latestToken)).body.error).toBe('invalid_grant');
    expect((await fetchAccount(accessToken)).status).toBe(401);
  });

  it('revokes the session when two successors of one token are used', async () => {
    const { accessToken, refreshToken } = await createAccount();
    const firstSuccessor = await rotateRefreshToken(refreshToken);
    await rotateRefreshToken(await rotateRefreshToken(refreshToken));

    await refreshTokens(firstSuccessor).expect(400);

    expect((await fetchAccount(accessToken)).status).toBe(401);
  });

  it('rejects a refresh 90 days after sign-in', async () => {
    const tokens = await completeSignUp();
    clock.advance(89 * DAY_MS);
    const refreshToken = await rotateRefreshToken(tokens.refresh_token);
    clock.advance(DAY_MS);

    expect((await refreshTokens(refreshToken)).body.error).toBe('invalid_grant');
  });
});

describe('POST /auth/revoke', () => {
  it.each(['accessToken', 'refreshToken'] as const)('ends the session of its %s', async (tokenName) => {
    const account = await createAccount();

    await postForm('/auth/revoke', { token: account[tokenName] }).expect(200);

    expect((await fetchAccount(account.accessToken)).status).toBe(401);
    expect((await refreshTokens(account.refreshToken)).status).toBe(400);
  });

  it("keeps the user's other sessions", async () => {
    const account = await createAccount();
    const otherSession = await createSession(account.id);

    await postForm('/auth/revoke', { token: account.refreshToken }).expect(200);

    expect((await fetchAccount(otherSession.accessToken)).status).toBe(200);
  });

  it('succeeds for an unknown token', async () => {
    expect((await postForm('/auth/revoke', { token: 'unknown' })).status).toBe(200);
  });

  it('requires a token', async () => {
    expect((await request(app).post('/auth/revoke')).body.error).toBe('invalid_request');
  });
});

describe('purge_expired_credentials', () => {
  it.each(['sessions', 'access_tokens', 'refresh_tokens', 'authorization_codes', 'email_tokens'])(
    'deletes expired %s',
    async (tableName) => {
      await completeSignUp();
      await submitSignIn();
      await receiveEmailLink();
      expect(await countRows(tableName)).toBe(1);
      clock.advance(90 * DAY_MS);

      await runScheduledTask('purge_expired_credentials');

      expect(await countRows(tableName)).toBe(0);
    },
  );

  it('keeps a session whose access token has expired', async () => {
    const tokens = await completeSignUp();
    clock.advance(DAY_MS);

    await runScheduledTask('purge_expired_credentials');

    expect(await countRows('access_tokens')).toBe(0);
    expect((await refreshTokens(tokens.refresh_token)).status).toBe(200);
  });
});
