import { describe, expect, it } from 'vitest';
import {
  countRows,
  createAccount,
  createSession,
  fetchAccount,
  findTablesContaining,
  PASSWORD,
} from '../support/accounts.ts';
import { requestAs, requestAsBackOffice, type SignedInUser } from '../support/client.ts';
import {
  completeSignUp,
  EMAIL,
  postForm,
  refreshTokens,
  submitSignIn,
  submitSignUp,
} from '../support/hosted-flow.ts';
import { publishJob } from '../support/jobs.ts';
import { sentMessages } from '../support/mailer.ts';
import { runTasks, videoStorage } from '../support/server.ts';
import { retryTasks } from '../support/task-retries.ts';
import { createUser } from '../support/users.ts';
import { createUserWithAllData, listUserTables } from './support.ts';

async function deleteAccount(user: SignedInUser) {
  await requestAs(user).delete('/me').expect(204);
}

describe('DELETE /me, before its task runs', () => {
  it("revokes the user's other sessions", async () => {
    const account = await createAccount();
    const otherSession = await createSession(account.id);

    await deleteAccount(account);

    expect((await fetchAccount(otherSession.accessToken)).status).toBe(401);
    expect((await refreshTokens(otherSession.refreshToken)).status).toBe(400);
  });

  it('prevents sign-in', async () => {
    await deleteAccount(await createAccount({ email: EMAIL }));

    expect((await submitSignIn()).status).toBe(400);
  });

  it('frees the address for an account that outlives the task', async () => {
    await deleteAccount(await createAccount({ email: EMAIL }));

    const tokens = await completeSignUp({ email: EMAIL });
    await runTasks();

    expect((await fetchAccount(tokens.access_token)).status).toBe(200);
  });

  it('hides the profile from the back office', async () => {
    const user = await createUser();
    const otherUser = await createUser();
    const { companyId } = await publishJob();

    await deleteAccount(user);

    const { body } = await requestAsBackOffice().get('/back-office/candidates').query({ companyId });
    expect(body.items).toMatchObject([{ userId: otherUser.id }]);
  });
});

describe('delete_user_data', () => {
  it('leaves no row of the user in any table', async () => {
    const user = await createUserWithAllData();
    expect(new Set(await findTablesContaining(user.id))).toEqual(
      new Set(['users', ...(await listUserTables())]),
    );

    await deleteAccount(user);
    await runTasks();

    for (const identifier of [user.id, user.email, user.sessionId]) {
      expect(await findTablesContaining(identifier)).toEqual([]);
    }
  });

  it("keeps another user's rows", async () => {
    const otherUser = await createUserWithAllData();
    const tableNames = await findTablesContaining(otherUser.id);

    await deleteAccount(await createUserWithAllData());
    await runTasks();

    expect(await findTablesContaining(otherUser.id)).toEqual(tableNames);
  });

  it("removes only the user's files", async () => {
    const user = await createUserWithAllData();
    const otherUser = await createUserWithAllData();

    await deleteAccount(user);
    await runTasks();

    expect(videoStorage.listKeys(user.id)).toEqual([]);
    expect(videoStorage.listKeys(otherUser.id)).toHaveLength(1);
  });

  it('removes the files when it is retried after a storage error', async () => {
    const user = await createUserWithAllData();
    await deleteAccount(user);
    const deleteUserFiles = () => Promise.reject(new Error('Storage is unavailable'));
    await runTasks({ videoStorage: { ...videoStorage, deleteUserFiles } });
    expect(videoStorage.listKeys(user.id)).toHaveLength(1);

    await retryTasks();

    expect(videoStorage.listKeys(user.id)).toEqual([]);
  });
});

describe('POST /account/delete', () => {
  it('deletes the account whose credentials are submitted', async () => {
    const { email } = await createAccount();

    await postForm('/account/delete', { email, password: PASSWORD }).expect(200);
    await runTasks();

    expect(await countRows('users')).toBe(0);
  });

  it('keeps the account when the password is wrong', async () => {
    const { email, accessToken } = await createAccount();

    await postForm('/account/delete', { email, password: 'a wrong password' }).expect(400);

    expect((await fetchAccount(accessToken)).status).toBe(200);
  });

  it('cancels e-mail that is still queued', async () => {
    await submitSignUp();

    await postForm('/account/delete', { email: EMAIL, password: PASSWORD }).expect(200);
    await runTasks();

    expect(sentMessages).toEqual([]);
  });
});
