import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.ts';
import { enqueueTask } from '../../src/database/task-queue.ts';
import { countRows } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { FULL_DECK_COUNTS, publishContent } from '../support/deck.ts';
import { publishJob } from '../support/jobs.ts';
import { listenOnLoopback } from '../support/loopback.ts';
import { clock, database } from '../support/server.ts';
import { createUser, registerPushToken } from '../support/users.ts';
import { startServerProcess, WAIT_OPTIONS } from './server-process.ts';

/** Returns one user's clients for two instances. The instances use the system clock. */
async function startInstances(environment?: Record<string, string>) {
  clock.setNow(new Date(Date.now() - 2 * DAY_MS));
  const user = await createUser();
  const servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  return { user, clients: servers.map((server) => server.createClient(user.authHeaders)) };
}

it('builds one deck for concurrent requests', async () => {
  const { clients } = await startInstances();
  await publishContent(FULL_DECK_COUNTS);

  const [first, second] = await Promise.all(clients.map((client) => client.get('/deck')));

  expect(first.body.cards).toHaveLength(20);
  expect(second.body).toEqual(first.body);
});

it('accepts one writer for an upload offset', async () => {
  const { clients } = await startInstances();
  const upload = await clients[0].post('/video-cv').send({ sizeBytes: 2000, durationSec: 2 });

  const responses = await Promise.all(
    clients.map((client) =>
      client
        .put(`/video-cv/${upload.body.id}/chunk`)
        .set('Upload-Offset', '0')
        .type('application/octet-stream')
        .send(Buffer.alloc(1000)),
    ),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it("sends a user's daily job alert once", async () => {
  let messageCount = 0;
  const gateway = createServer((_request, response) => {
    messageCount += 1;
    response.end();
  });
  onTestFinished(() => void gateway.close());
  const { user } = await startInstances({
    PUSH_GATEWAY_URL: `http://127.0.0.1:${await listenOnLoopback(gateway)}`,
  });
  await registerPushToken(user, 'device-token');
  await requestAs(user)
    .post('/job-alerts')
    .send({ search: { q: 'analyst' } });
  clock.advance(HOUR_MS);
  await publishJob({ title: 'Risk Analyst' });
  const payload = { userId: user.id, messageDate: new Date().toISOString().slice(0, 10) };

  await Promise.all(Array.from({ length: 8 }, () => enqueueTask(database, 'check_job_alerts', payload)));
  await vi.waitFor(async () => expect(await countRows('graphile_worker.jobs')).toBe(0), WAIT_OPTIONS);

  expect(messageCount).toBe(1);
});
