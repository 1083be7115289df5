import request from 'supertest';
import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { createAccount, fetchAccount, findTablesContaining } from '../support/accounts.ts';
import {
  completeSignUp,
  EMAIL,
  postForm,
  receiveEmailLink,
  requestResetLink,
  submitSignUp,
} from '../support/hosted-flow.ts';
import { sentMessages } from '../support/mailer.ts';
import { app, clock, dependencies, logLines, runTasks } from '../support/server.ts';
import { retryTasks } from '../support/task-retries.ts';

function submitConfirmation(token: string) {
  return postForm('/auth/confirm-email', { token });
}

it('signs a new user in before the address is confirmed', async () => {
  const tokens = await completeSignUp();

  expect((await fetchAccount(tokens.access_token)).body).toEqual({
    id: tokens.user_id,
    email: EMAIL,
    isEmailConfirmed: false,
    createdAt: clock.getNow().toISOString(),
  });
});

it('sends a new user the link as text and as HTML', async () => {
  await submitSignUp();

  const { path } = await receiveEmailLink();

  const link = expect.stringContaining(dependencies.publicUrl + path);
  expect(sentMessages).toEqual([
    { to: EMAIL, subject: 'Confirm your email for GradDeck', text: link, html: link },
  ]);
});

it('shows the address on the page of the link', async () => {
  await submitSignUp();
  const { path } = await receiveEmailLink();

  expect((await request(app).get(path).expect(200)).text).toContain(`<strong>${EMAIL}</strong>`);
});

it('does not confirm the address when the link is only opened', async () => {
  const tokens = await completeSignUp();
  const { path } = await receiveEmailLink();

  await request(app).get(path).expect(200);

  expect((await fetchAccount(tokens.access_token)).body.isEmailConfirmed).toBe(false);
});

it('confirms the address when the form of an opened link is submitted', async () => {
  const tokens = await completeSignUp();
  const { path, token } = await receiveEmailLink();
  await request(app).get(path).expect(200);

  await submitConfirmation(token).expect(200);

  expect((await fetchAccount(tokens.access_token)).body.isEmailConfirmed).toBe(true);
});

it('accepts a link once', async () => {
  await submitSignUp();
  const { token } = await receiveEmailLink();
  await submitConfirmation(token).expect(200);

  expect((await submitConfirmation(token)).status).toBe(400);
});

it('rejects a link after seven days', async () => {
  await submitSignUp();
  const { path, token } = await receiveEmailLink();
  clock.advance(7 * DAY_MS);

  expect((await request(app).get(path)).text).toContain('This link has expired');
  expect((await submitConfirmation(token)).text).toContain('This link has expired');
});

it('rejects the token of a reset link', async () => {
  await createAccount({ email: EMAIL, isEmailConfirmed: false });
  const { token } = await requestResetLink();

  expect((await submitConfirmation(token)).status).toBe(400);
});

it.each([
  [false, 1],
  [true, 0],
])('with isEmailConfirmed %s, resends %i messages', async (isEmailConfirmed, messageCount) => {
  const { authHeaders } = await createAccount({ isEmailConfirmed });

  await request(app).post('/me/confirmation-email').set(authHeaders).expect(204);
  await runTasks();

  expect(sentMessages).toHaveLength(messageCount);
});

it('sends a valid link when a failed delivery is retried', async () => {
  await submitSignUp();
  const mailer = { sendMail: () => Promise.reject(new Error('SMTP delivery failed')) };
  expect(await runTasks({ mailer })).toEqual(['SMTP delivery failed']);

  await retryTasks();

  const { path } = await receiveEmailLink();
  expect((await request(app).get(path)).status).toBe(200);
});

it('keeps the address out of the task queue', async () => {
  await submitSignUp();

  expect(await findTablesContaining(EMAIL)).toEqual(['users']);
});

it("stores only a hash of the link's token", async () => {
  await submitSignUp();
  const { token } = await receiveEmailLink();

  expect(await findTablesContaining(token)).toEqual([]);
});

it('logs neither the address nor the token', async () => {
  await submitSignUp();
  const { path, token } = await receiveEmailLink();
  await request(app).get(path);
  await submitConfirmation(token);

  expect(logLines.join('')).not.toContain(EMAIL);
  expect(logLines.join('')).not.toContain(token);
});
