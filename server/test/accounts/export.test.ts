import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs, type SignedInUser } from '../support/client.ts';
import { createUserWithAllData, listUserTables } from './support.ts';

function fetchExport(user: SignedInUser) {
  return requestAs(user).get('/me/export').expect(200);
}

it('has rows from every table that has a user_id column', async () => {
  const { body } = await fetchExport(await createUserWithAllData());

  const exportedTables = Object.entries(body)
    .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
    .map(([name]) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
  expect(new Set(exportedTables)).toEqual(new Set(await listUserTables()));
});

it('has the account of a user who has no profile', async () => {
  const account = await createAccount();

  expect((await fetchExport(account)).body).toMatchObject({
    account: { id: account.id, email: account.email },
    profiles: [],
  });
});

it('names the job of an application', async () => {
  const { body } = await fetchExport(await createUserWithAllData());

  expect(body.applications).toMatchObject([{ jobTitle: 'Risk Analyst', note: 'Ask about rotations' }]);
});

it('has no hash or token', async () => {
  const { text } = await fetchExport(await createUserWithAllData());

  expect(text).not.toMatch(/hash|argon2|Buffer|challenge|push-token-/i);
});

it("has none of another user's rows", async () => {
  const account = await createAccount();
  const { body: initialExport } = await fetchExport(account);

  await createUserWithAllData();

  expect((await fetchExport(account)).body).toEqual(initialExport);
});
