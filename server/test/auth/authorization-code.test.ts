import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.ts';
import {
  countRows,
  createAccount,
  fetchAccount,
  findTablesContaining,
  PASSWORD,
  renameTableTemporarily,
} from '../support/accounts.ts';
import {
  completeSignUp,
  EMAIL,
  exchangeCode,
  fetchAuthorizationPage,
  postForm,
  readCode,
  REDIRECT_URI,
  submitSignIn,
  submitSignUp,
} from '../support/hosted-flow.ts';
import { clock, database, logLines } from '../support/server.ts';

describe('/auth/authorize', () => {
  it('redirects to the app with a code and the unchanged state', async () => {
    await createAccount({ email: EMAIL });

    const response = await submitSignIn({}, { state: 'a&b="c" 100%' });

    expect(response.headers.location).toMatch(/^com\.graddeck\.app:\/\/auth\/callback\?code=\w+&/);
    expect(new URL(response.headers.location).searchParams.get('state')).toBe('a&b="c" 100%');
  });

  it('redirects with only a code when the request has no state', async () => {
    await createAccount({ email: EMAIL });

    const response = await submitSignIn({}, { state: undefined });

    expect(response.headers.location).toMatch(/^com\.graddeck\.app:\/\/auth\/callback\?code=\w+$/);
  });

  it.each(['', 'select_account'])('shows Sign in for the prompt "%s"', async (prompt) => {
    expect((await fetchAuthorizationPage({ prompt })).text).toContain('Welcome back');
  });

  it.each([
    { redirect_uri: `${REDIRECT_URI}/` },
    { redirect_uri: `${REDIRECT_URI}?next=1` },
    { redirect_uri: REDIRECT_URI.toUpperCase() },
    { redirect_uri: undefined },
    { client_id: 'another-client' },
    { response_type: 'token' },
    { code_challenge: undefined },
    { code_challenge_method: 'plain' },
  ])('shows an error instead of the form for %o', async (query) => {
    const response = await fetchAuthorizationPage(query);

    expect(response.status).toBe(400);
    expect(response.text).not.toContain('<form');
  });

  it('creates no account when redirect_uri is not registered', async () => {
    await submitSignIn({}, { prompt: 'create', redirect_uri: 'com.other.app://callback' }).expect(400);

    expect(await countRows('users')).toBe(0);
  });
});

describe('POST /auth/token', () => {
  it('returns tokens for the user who signed in', async () => {
    const { id } = await createAccount({ email: EMAIL });

    const { body } = await exchangeCode(readCode(await submitSignIn()));

    expect(body).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      token_type: 'Bearer',
      expires_in: 900,
      user_id: id,
    });
    expect((await fetchAccount(body.access_token)).body.id).toBe(id);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = readCode(await submitSignUp());

    const responses = await Promise.all([exchangeCode(code), exchangeCode(code), exchangeCode(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  it('rejects a code after five minutes', async () => {
    const code = readCode(await submitSignUp());
    clock.advance(5 * MINUTE_MS);

    expect((await exchangeCode(code)).body.error).toBe('invalid_grant');
  });

  it.each(['2001-01-01', '2090-01-01'])('ignores the system time when the clock reads %s', async (date) => {
    clock.setNow(date);

    expect(await completeSignUp()).toMatchObject({ expires_in: 900 });
  });

  it.each([
    [{ code_verifier: 'w'.repeat(43) }, 'invalid_grant'],
    [{ code_verifier: undefined }, 'invalid_grant'],
    [{ redirect_uri: `${REDIRECT_URI}/` }, 'invalid_request'],
    [{ client_id: 'another-client' }, 'invalid_client'],
    [{ grant_type: 'password' }, 'unsupported_grant_type'],
  ])('rejects %o with %s', async (fields, error) => {
    const response = await exchangeCode(readCode(await submitSignUp()), fields);

    expect(response).toMatchObject({ status: 400, body: { error } });
  });

  it('rejects a code that was stored while the password was being replaced', async () => {
    const code = readCode(await submitSignUp());
    await database.query(`UPDATE users SET password_changed_at = password_changed_at + interval '1 second'`);

    expect((await exchangeCode(code)).body.error).toBe('invalid_grant');
  });

  it('names a repeated parameter', async () => {
    const response = await postForm('/auth/token', 'code=a&code=b').expect(400);

    expect(response.body.error_description).toContain('`code`');
  });

  it('reports a database error without its message', async () => {
    await renameTableTemporarily('authorization_codes');

    const response = await exchangeCode('a-code').expect(500);

    expect(response.body.error).toBe('server_error');
    expect(response.text).not.toContain('authorization_codes');
  });
});

describe('secrets', () => {
  async function collectSecrets() {
    const tokens = await completeSignUp();
    return [PASSWORD, tokens.access_token, tokens.refresh_token, readCode(await submitSignIn())];
  }

  it('are stored only as hashes', async () => {
    for (const secret of await collectSecrets()) expect(await findTablesContaining(secret)).toEqual([]);
  });

  it('are not logged', async () => {
    for (const secret of await collectSecrets()) expect(logLines.join('')).not.toContain(secret);
  });
});
