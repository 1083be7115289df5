import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.ts';
import { createAccount, fetchAccount, PASSWORD } from '../support/accounts.ts';
import {
  AUTHORIZATION_QUERY,
  completePasswordReset,
  EMAIL,
  exchangeCode,
  postForm,
  readCode,
  receiveEmailLink,
  requestResetLink,
  submitSignIn,
  submitSignUp,
} from '../support/hosted-flow.ts';
import { sentMessages } from '../support/mailer.ts';
import { app, clock, runTasks } from '../support/server.ts';

const NEW_PASSWORD = 'a new test password';

function submitNewPassword(token: string, password = NEW_PASSWORD) {
  return postForm('/auth/reset-password', { token, password });
}

describe('Forgot password', () => {
  it('gives one response to known and unknown addresses', async () => {
    await createAccount({ email: EMAIL });

    const knownResponse = await postForm('/auth/forgot-password', { email: EMAIL }).expect(200);
    const unknownResponse = await postForm('/auth/forgot-password', { email: 'ben@example.com' }).expect(200);

    expect(unknownResponse.text).toBe(knownResponse.text);
  });

  it('sends nothing to an unknown address', async () => {
    await postForm('/auth/forgot-password', { email: EMAIL }).expect(200);
    await runTasks();

    expect(sentMessages).toEqual([]);
  });

  it.each([
    [AUTHORIZATION_QUERY, /href="\/auth\/authorize\?[^"]*state=test-state/],
    [{ from: 'delete-account' }, /href="\/account\/delete"/],
  ])('links back to the page that opened it (%#)', async (query, linkPattern) => {
    expect((await postForm('/auth/forgot-password', { email: EMAIL }).query(query)).text).toMatch(
      linkPattern,
    );
  });
});

describe('Reset password', () => {
  it('replaces the password', async () => {
    await createAccount({ email: EMAIL });

    await completePasswordReset(NEW_PASSWORD);

    expect((await submitSignIn({ password: PASSWORD })).status).toBe(400);
    expect((await submitSignIn({ password: NEW_PASSWORD })).status).toBe(302);
  });

  it('revokes sessions and unused codes', async () => {
    const { accessToken } = await createAccount({ email: EMAIL });
    const code = readCode(await submitSignIn());

    await completePasswordReset(NEW_PASSWORD);

    expect((await fetchAccount(accessToken)).status).toBe(401);
    expect((await exchangeCode(code)).status).toBe(400);
  });

  it('confirms the address', async () => {
    await createAccount({ email: EMAIL, isEmailConfirmed: false });

    await completePasswordReset(NEW_PASSWORD);

    const { body: tokens } = await exchangeCode(readCode(await submitSignIn({ password: NEW_PASSWORD })));
    expect((await fetchAccount(tokens.access_token)).body.isEmailConfirmed).toBe(true);
  });

  it('accepts a link once, even from concurrent requests', async () => {
    await createAccount({ email: EMAIL });
    const { token } = await requestResetLink();

    const responses = await Promise.all([submitNewPassword(token), submitNewPassword(token)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('invalidates earlier links', async () => {
    await createAccount({ email: EMAIL });
    const earlierLink = await requestResetLink();

    await completePasswordReset(NEW_PASSWORD);

    expect((await request(app).get(earlierLink.path)).text).toContain('This link has expired');
  });

  it('rejects a link after an hour', async () => {
    await createAccount({ email: EMAIL });
    const { token } = await requestResetLink();
    clock.advance(HOUR_MS);

    expect((await submitNewPassword(token)).text).toContain('This link has expired');
  });

  it('keeps a link that was only opened', async () => {
    await createAccount({ email: EMAIL });
    const { path, token } = await requestResetLink();

    await request(app).get(path).expect(200);

    expect((await submitNewPassword(token)).status).toBe(200);
  });

  it('keeps a link after a password that is too short', async () => {
    await createAccount({ email: EMAIL });
    const { token } = await requestResetLink();

    await submitNewPassword(token, 'short').expect(400, /Use at least 8 characters/);

    expect((await submitNewPassword(token)).status).toBe(200);
  });

  it('rejects the token of a confirmation link', async () => {
    await submitSignUp();
    const { token } = await receiveEmailLink();

    expect((await submitNewPassword(token)).status).toBe(400);
  });
});
