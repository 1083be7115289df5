import { createServer } from 'node:http';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.ts';
import { enqueueTask } from '../../src/database/task-queue.ts';
import { requestAs, type SignedInUser } from '../support/client.ts';
import { FULL_DECK_COUNTS, publishContent } from '../support/deck.ts';
import { publishJob } from '../support/jobs.ts';
import { getServerUrl, listenOnLoopback } from '../support/loopback.ts';
import { clock, database } from '../support/server.ts';
import { createUser, registerPushToken } from '../support/users.ts';
import { startServerProcess, WAIT_OPTIONS } from './server-process.ts';

// The instances use the system clock, so the records that a test creates must be recent by that clock.
beforeEach(() => clock.setNow(new Date(Date.now() - 2 * DAY_MS)));

/** Returns a client of `user` for each of two instances. */
async function startInstances(user: SignedInUser, environment?: Record<string, string>) {
  const servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  return servers.map((server) => server.createClient(user.authHeaders));
}

/** Ignores the other tasks, which the instances' cron schedule can add at any time. */
function waitForJobAlertTasks() {
  return vi.waitFor(async () => {
    const { rows } = await database.query(
      `SELECT task_identifier, last_error FROM graphile_worker.jobs
       WHERE task_identifier IN ('check_job_alerts', 'send_push_message')`,
    );
    expect(rows).toEqual([]);
  }, WAIT_OPTIONS);
}

it('builds one deck for concurrent requests', async () => {
  const clients = await startInstances(await createUser());
  await publishContent(FULL_DECK_COUNTS);

  const [first, second] = await Promise.all(clients.map((client) => client.get('/deck')));

  expect(first.body.cards).toHaveLength(20);
  expect(second.body).toEqual(first.body);
});

it('accepts one writer for an upload offset', async () => {
  const clients = await startInstances(await createUser());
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
  await listenOnLoopback(gateway);
  const user = await createUser();
  await registerPushToken(user, 'device-token');
  await requestAs(user)
    .post('/job-alerts')
    .send({ search: { q: 'analyst' } });
  clock.advance(HOUR_MS);
  await publishJob({ title: 'Risk Analyst' });
  // Started last: a scheduled check before the job is published would use up the day's message.
  await startInstances(user, { PUSH_GATEWAY_URL: getServerUrl(gateway) });
  const payload = { userId: user.id, messageDate: new Date().toISOString().slice(0, 10) };

  await Promise.all(Array.from({ length: 8 }, () => enqueueTask(database, 'check_job_alerts', payload)));
  await waitForJobAlertTasks();

  expect(messageCount).toBe(1);
});
