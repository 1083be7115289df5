import request, { type Response } from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../src/rate-limits/limiter.ts';
import { countRows, createAccount, findTablesContaining } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import {
  completePasswordReset,
  EMAIL,
  postForm,
  submitSignIn,
  submitSignUp,
} from '../support/hosted-flow.ts';
import { app, clock, database, runScheduledTask } from '../support/server.ts';

async function collectStatuses(requestCount: number, sendRequest: (index: number) => Promise<Response>) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) statuses.push((await sendRequest(index)).status);
  return statuses;
}

function submitWrongPassword() {
  return submitSignIn({ password: 'a wrong password' });
}

/** rate-limiter-flexible reads Date.now(). */
function applyTestClockToLimiter() {
  const spy = vi.spyOn(Date, 'now').mockImplementation(() => clock.getNow().getTime());
  onTestFinished(() => spy.mockRestore());
}

it('blocks the right password for 15 minutes after ten wrong ones', async () => {
  applyTestClockToLimiter();
  await createAccount({ email: EMAIL });
  await collectStatuses(10, submitWrongPassword);

  const response = await submitSignIn({ email: EMAIL.toUpperCase() }).expect(429);

  expect(response.headers['retry-after']).toBe('900');
  expect(response.text).toContain('Try again in 15 minutes');
});

it('allows sign-in again after 15 minutes', async () => {
  applyTestClockToLimiter();
  await createAccount({ email: EMAIL });
  await collectStatuses(11, submitWrongPassword);
  clock.advance(15 * MINUTE_MS);

  expect((await submitSignIn()).status).toBe(302);
});

it('allows sign-in again after a password reset', async () => {
  await createAccount({ email: EMAIL });
  await collectStatuses(11, submitWrongPassword);

  await completePasswordReset('a reset password');

  expect((await submitSignIn({ password: 'a reset password' })).status).toBe(302);
});

it('verifies only ten of 30 concurrent passwords', async () => {
  await createAccount({ email: EMAIL });

  const responses = await Promise.all(Array.from({ length: 30 }, submitWrongPassword));

  expect(responses.filter((response) => response.status !== 429)).toHaveLength(10);
});

it('does not limit successful sign-ins', async () => {
  await createAccount({ email: EMAIL });

  expect(new Set(await collectStatuses(12, () => submitSignIn()))).toEqual(new Set([302]));
});

it('does not block another account at the same IP address', async () => {
  const { email } = await createAccount();
  await collectStatuses(11, submitWrongPassword);

  expect((await submitSignIn({ email })).status).toBe(302);
});

it('shares the sign-in limit with the Delete account page', async () => {
  await collectStatuses(10, submitWrongPassword);

  expect((await postForm('/account/delete', { email: EMAIL, password: 'another guess' })).status).toBe(429);
});

it('lets 300 users sign up from one IP address', { timeout: 3 * MINUTE_MS }, async () => {
  await collectStatuses(300, (index) => submitSignUp({ email: `student-${index}@example.com` }));

  expect(await countRows('users')).toBe(300);
});

it.each([
  ['signInPerIp', (email: string) => submitSignIn({ email })],
  ['signUpPerIp', (email: string) => submitSignUp({ email })],
  ['passwordResetPerIp', (email: string) => postForm('/auth/forgot-password', { email })],
] as const)('applies %s across accounts', async (limitName, submitForm) => {
  await submitForm('first@example.com');
  await database.query('UPDATE rate_limits SET points = $1', [RATE_LIMITS[limitName].maxRequestCount]);

  expect((await submitForm('second@example.com')).status).toBe(429);
});

it.each([
  ['confirmationEmailPerIp', '/me/confirmation-email', undefined],
  ['uploadPerIp', '/video-cv', { sizeBytes: 100, durationSec: 10 }],
] as const)('applies %s across signed-in users', async (limitName, path, body) => {
  const postAsNewUser = async () =>
    requestAs(await createAccount())
      .post(path)
      .send(body);
  await postAsNewUser();
  await database.query('UPDATE rate_limits SET points = $1', [RATE_LIMITS[limitName].maxRequestCount]);

  expect((await postAsNewUser()).status).toBe(429);
});

it('allows five password resets an hour for an address', async () => {
  const statuses = await collectStatuses(6, () => postForm('/auth/forgot-password', { email: EMAIL }));

  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

it('allows five confirmation e-mails an hour for a user', async () => {
  const { authHeaders } = await createAccount({ isEmailConfirmed: false });

  const statuses = await collectStatuses(6, () =>
    request(app).post('/me/confirmation-email').set(authHeaders),
  );

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

it.each([EMAIL, '127.0.0.1'])('stores only a hash of %s', async (subject) => {
  await submitWrongPassword().expect(400);

  expect(await findTablesContaining(subject)).toEqual([]);
});

it('purges only expired counters', async () => {
  applyTestClockToLimiter();
  await consumeRateLimit(database, 'uploadPerAccount', 'first-user');
  clock.advance(HOUR_MS);
  await consumeRateLimit(database, 'uploadPerAccount', 'second-user');

  await runScheduledTask('purge_expired_credentials');

  expect(await countRows('rate_limits')).toBe(1);
});
