import { hashSync as hashArgon2 } from '@node-rs/argon2';
import { hashSync as hashBcrypt } from 'bcryptjs';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { findAccount, findCredentials } from '../../src/accounts/repository.ts';
import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS } from '../../src/clock.ts';
import {
  countRows,
  createAccount,
  fetchAccount,
  findTablesContaining,
  PASSWORD,
} from '../support/accounts.ts';
import { requestAsBackOffice } from '../support/client.ts';
import {
  completePasswordReset,
  EMAIL,
  exchangeCode,
  postForm,
  readCode,
  requestResetLink,
  submitSignIn,
} from '../support/hosted-flow.ts';
import { app, clock, database } from '../support/server.ts';

const WEB_PASSWORD = 'web-site password';
const BCRYPT_HASH = hashBcrypt(WEB_PASSWORD, 4);
const ARGON2I_ALGORITHM = 1;

function importAccounts(overridesList: Partial<Schemas['AccountInput']>[]) {
  const items = overridesList.map((overrides) => ({
    authSubject: 'web-1',
    email: EMAIL,
    passwordHash: BCRYPT_HASH,
    passwordChangedAt: '2020-01-01T00:00:00.123456Z',
    ...overrides,
  }));
  return requestAsBackOffice().put('/back-office/accounts').send({ items });
}

async function importAccount(overrides: Partial<Schemas['AccountInput']> = {}) {
  await importAccounts([overrides]).expect(200);
}

async function fetchSignedInAccount(password: string, email = EMAIL) {
  const { body: tokens } = await exchangeCode(readCode(await submitSignIn({ email, password })));
  return (await fetchAccount(tokens.access_token)).body;
}

describe('a new web-site account', () => {
  it.each([
    ['bcrypt 2a', BCRYPT_HASH.replace('$2b', '$2a')],
    ['bcrypt 2b', BCRYPT_HASH],
    ['bcrypt 2y', BCRYPT_HASH.replace('$2b', '$2y')],
    ['argon2i', hashArgon2(WEB_PASSWORD, { algorithm: ARGON2I_ALGORITHM })],
    ['argon2id', hashArgon2(WEB_PASSWORD)],
  ])('signs in, already confirmed, with its %s hash', async (_name, passwordHash) => {
    await importAccount({ passwordHash });

    expect(await fetchSignedInAccount(WEB_PASSWORD)).toMatchObject({ email: EMAIL, isEmailConfirmed: true });
  });

  it('signs in with a password that is too short for a new account', async () => {
    await importAccount({ passwordHash: hashBcrypt('short', 4) });

    expect((await submitSignIn({ password: 'short' })).status).toBe(302);
  });

  it('keeps its new hash when the import is repeated', async () => {
    await importAccount();
    await submitSignIn({ password: WEB_PASSWORD });
    const expectedCredentials = await findCredentials(database, EMAIL);

    await importAccount();

    expect(await findCredentials(database, EMAIL)).toEqual(expectedCredentials);
  });

  it('is rehashed to argon2id at first sign-in', async () => {
    await importAccount();

    await submitSignIn({ password: WEB_PASSWORD });

    expect((await findCredentials(database, EMAIL))?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
    expect((await submitSignIn({ password: WEB_PASSWORD })).status).toBe(302);
  });
});

describe('an address that already has an account', () => {
  it('confirms an unconfirmed account and replaces its newer password', async () => {
    const { id } = await createAccount({ email: EMAIL, isEmailConfirmed: false });

    await importAccount({ email: ` ${EMAIL.toUpperCase()} ` });

    expect(await fetchSignedInAccount(WEB_PASSWORD)).toMatchObject({ id, isEmailConfirmed: true });
    expect((await submitSignIn({ password: PASSWORD })).status).toBe(400);
  });

  it.each([
    [false, 401],
    [true, 200],
  ])('with isEmailConfirmed %s, gives its session status %i', async (isEmailConfirmed, status) => {
    const { accessToken } = await createAccount({ email: EMAIL, isEmailConfirmed });

    await importAccount();

    expect((await fetchAccount(accessToken)).status).toBe(status);
  });

  it("keeps a confirmed account's newer password", async () => {
    const { id } = await createAccount({ email: EMAIL });

    await importAccount();

    expect(await fetchSignedInAccount(PASSWORD)).toMatchObject({ id });
  });

  it("replaces a confirmed account's older password", async () => {
    const { id } = await createAccount({ email: EMAIL });
    clock.advance(DAY_MS);

    await importAccount({ passwordChangedAt: clock.getNow().toISOString() });

    expect(await fetchSignedInAccount(WEB_PASSWORD)).toMatchObject({ id });
  });
});

describe('a repeated import', () => {
  it('keeps a password that was reset since', async () => {
    await importAccount();
    await completePasswordReset('a reset password');

    await importAccount();

    expect((await submitSignIn({ password: 'a reset password' })).status).toBe(302);
  });

  it('moves the account to a changed address', async () => {
    const { id } = await createAccount({ email: EMAIL });
    await importAccount();

    await importAccount({ email: 'new@example.com' });

    expect(await findAccount(database, id)).toMatchObject({ email: 'new@example.com' });
  });

  it('invalidates links that were sent to the previous address', async () => {
    await importAccount();
    const { path } = await requestResetLink();

    await importAccount({ email: 'new@example.com' });

    expect((await request(app).get(path)).status).toBe(400);
  });

  it('does not restore a deleted account', async () => {
    await importAccount({ authSubject: 'web-1' });
    await postForm('/account/delete', { email: EMAIL, password: WEB_PASSWORD }).expect(200);

    await importAccount({ authSubject: 'web-1' });

    expect(await findTablesContaining('web-1')).toEqual([]);
  });

  it("rejects a change to another user's address", async () => {
    const otherAccount = await createAccount();
    await importAccount();

    const response = await importAccounts([{ email: otherAccount.email }]).expect(400);

    expect(response.body.detail).toBe('request/body/items/0/email belongs to another account');
  });
});

describe('a batch', () => {
  it('imports 1,000 accounts', async () => {
    const items = Array.from({ length: 1000 }, (_, index) => ({
      authSubject: `web-${index}`,
      email: `user-${index}@example.com`,
    }));

    await importAccounts(items).expect(200, { itemCount: 1000 });

    expect(await countRows('users')).toBe(1000);
  });

  it('imports nothing when an address is linked to another authSubject', async () => {
    await importAccount({ authSubject: 'web-1' });

    await importAccounts([
      { authSubject: 'web-2', email: 'ben@example.com' },
      { authSubject: 'web-3' },
    ]).expect(400);

    expect(await countRows('users')).toBe(1);
  });

  it.each([
    ['authSubject', 'web-1'],
    ['email', EMAIL.toUpperCase()],
    ['email', 'not an address'],
    ['passwordHash', 'plain text'],
    ['passwordHash', BCRYPT_HASH.replace('$04', '$31')],
    ['passwordHash', hashArgon2(WEB_PASSWORD).replace('m=19456', 'm=9999999')],
    ['passwordHash', '$argon2id$v=19$m=19456,t=2,p=1'],
  ])('names the item whose %s is invalid or repeated (%#)', async (fieldName, value) => {
    const response = await importAccounts([
      {},
      { authSubject: 'web-2', email: 'ben@example.com', [fieldName]: value },
    ]).expect(400);

    expect(response.body.detail).toContain(`items/1/${fieldName}`);
  });
});
