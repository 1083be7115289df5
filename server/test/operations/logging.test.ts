import { expect, it, vi } from 'vitest';
import { requestAs } from '../support/client.ts';
import { database, dependencies, logLines } from '../support/server.ts';
import { createUser } from '../support/users.ts';

async function logSearchRequest() {
  const user = await createUser();
  const response = await requestAs(user).get('/jobs?q=actuary&location=Leeds');
  await vi.waitFor(() => expect(logLines).toHaveLength(1));
  return { user, response, logLine: logLines[0] };
}

it('logs a request under the ID that the response carries', async () => {
  const { response, logLine } = await logSearchRequest();

  expect(JSON.parse(logLine)).toMatchObject({
    requestId: response.headers['x-request-id'],
    req: { path: '/jobs' },
  });
});

it('logs no search text', async () => {
  const { logLine } = await logSearchRequest();

  expect(logLine).not.toMatch(/actuary|Leeds/);
});

it('logs no access token', async () => {
  const { user, logLine } = await logSearchRequest();

  expect(logLine).not.toContain(user.accessToken);
});

it('logs a database error without the values of its row', async () => {
  const [user] = await Promise.all([createUser(), createUser()]);

  await database
    .query('UPDATE users SET email = $1', [user.email])
    .catch((error) => dependencies.logger.error({ err: error }));

  expect(logLines).toEqual([expect.not.stringContaining(user.email)]);
});
