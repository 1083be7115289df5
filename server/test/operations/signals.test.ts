import { request as startHttpRequest } from 'node:http';
import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { countRows, createAccount } from '../support/accounts.ts';
import { buildJob, publishJob } from '../support/jobs.ts';
import { backOfficeHeaders, database } from '../support/server.ts';
import { createUser } from '../support/users.ts';
import { RECORDING } from '../support/videos.ts';
import { startServerProcess, WAIT_OPTIONS } from './server-process.ts';
import { lockTable } from './table-lock.ts';

describe('SIGKILL', () => {
  it('during a publish keeps the acknowledged batch and none of the interrupted one', async () => {
    const server = await startServerProcess();
    const publish = (id: string) =>
      server
        .createClient(backOfficeHeaders)
        .put('/back-office/jobs')
        .send({ items: [buildJob({ id, companyId: id })] });
    await publish('acknowledged').expect(200);
    const lock = await lockTable('jobs');

    await Promise.allSettled([
      publish('interrupted'),
      lock.waitForBlockedWrite().then(() => server.stop('SIGKILL')),
    ]);
    await lock.release();

    const { rows } = await database.query('SELECT id FROM jobs UNION ALL SELECT id FROM companies');
    expect(rows).toEqual([{ id: 'acknowledged' }, { id: 'acknowledged' }]);
  });

  it('during a chunk lets the upload resume from the acknowledged offset', async () => {
    const { authHeaders } = await createUser();
    const buildChunkHeaders = (offset: number) => ({
      ...authHeaders,
      'Content-Type': 'application/octet-stream',
      'Upload-Offset': String(offset),
    });
    const killedServer = await startServerProcess();
    const upload = await killedServer
      .createClient(authHeaders)
      .post('/video-cv')
      .send({ sizeBytes: RECORDING.length, durationSec: 2 });
    const path = `/video-cv/${upload.body.id}`;
    await killedServer
      .createClient(buildChunkHeaders(0))
      .put(`${path}/chunk`)
      .send(RECORDING.subarray(0, 1000))
      .expect(200);
    const partialRequest = startHttpRequest(`${killedServer.url}${path}/chunk`, {
      method: 'PUT',
      headers: { ...buildChunkHeaders(1000), 'Content-Length': 1000, Expect: '100-continue' },
    });
    partialRequest.write(RECORDING.subarray(1000, 1500));
    await once(partialRequest, 'continue');

    await Promise.all([once(partialRequest, 'error'), killedServer.stop('SIGKILL')]);
    const client = (await startServerProcess()).createClient(authHeaders);
    await client.put(`${path}/chunk`).set(buildChunkHeaders(1000)).send(RECORDING.subarray(1000)).expect(200);
    await client.post(`${path}/complete`).expect(200);

    await vi.waitFor(async () => expect((await client.get(path)).body.state).toBe('ready'), WAIT_OPTIONS);
  });
});

describe('SIGTERM', () => {
  /** `terminate` signals the server while a write to `favourites` is blocked, and returns its exit code. */
  async function startBlockedServer() {
    const server = await startServerProcess();
    const client = server.createClient((await createAccount()).authHeaders);
    const lock = await lockTable('favourites');
    async function terminate() {
      await lock.waitForBlockedWrite();
      const exitCode = server.stop('SIGTERM');
      await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), WAIT_OPTIONS);
      await lock.release();
      return exitCode;
    }
    return { client, terminate };
  }

  it('finishes a request before exiting', async () => {
    const job = await publishJob();
    const { client, terminate } = await startBlockedServer();

    const [response, exitCode] = await Promise.all([client.put(`/favourites/${job.id}`), terminate()]);

    expect({ status: response.status, exitCode }).toEqual({ status: 200, exitCode: 0 });
  });

  it('finishes a task before exiting', async () => {
    const { client, terminate } = await startBlockedServer();
    await client.delete('/me').expect(204);

    const exitCode = await terminate();

    expect({ userCount: await countRows('users'), exitCode }).toEqual({ userCount: 0, exitCode: 0 });
  });
});
