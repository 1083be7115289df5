import { expect, it, vi } from 'vitest';
import { countRows, createAccount } from '../support/accounts.ts';
import { publishJob } from '../support/jobs.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import { startServerProcess, WAIT_OPTIONS } from './server-process.ts';
import { lockTable } from './table-lock.ts';

async function startProxiedServer() {
  const proxy = await startDatabaseProxy();
  const server = await startServerProcess({ DATABASE_URL: proxy.url });
  return { ...proxy, client: server.createClient((await createAccount()).authHeaders) };
}

it('answers 503 while PostgreSQL is down, and 200 once it is back', async () => {
  const { client, stopDatabase, startDatabase } = await startProxiedServer();

  await stopDatabase();
  expect((await client.get('/topics')).body).toMatchObject({ status: 503, code: 'service_unavailable' });

  await startDatabase();
  expect((await client.get('/topics')).status).toBe(200);
});

it('answers 503 to a request whose transaction was interrupted', async () => {
  const { client, stopDatabase } = await startProxiedServer();
  const job = await publishJob();
  const lock = await lockTable('favourites');

  const [response] = await Promise.all([
    client.put(`/favourites/${job.id}`),
    lock.waitForBlockedWrite().then(stopDatabase),
  ]);
  await lock.release();

  expect(response.status).toBe(503);
});

it('runs background tasks after a restart that interrupted one', async () => {
  const { client, stopDatabase, startDatabase } = await startProxiedServer();
  const lock = await lockTable('favourites');
  await client.delete('/me').expect(204);
  await lock.waitForBlockedWrite();
  await stopDatabase();
  await lock.release();
  await startDatabase();

  await client
    .delete('/me')
    .set((await createAccount()).authHeaders)
    .expect(204);

  await vi.waitFor(async () => expect(await countRows('users')).toBe(0), WAIT_OPTIONS);
});
