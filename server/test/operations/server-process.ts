import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import request from 'supertest';
import { afterAll, onTestFinished, vi } from 'vitest';
import { listenOnLoopback } from '../support/loopback.ts';
import { databaseUrl, dependencies } from '../support/server.ts';

export const WAIT_OPTIONS = { timeout: 45_000, interval: 100 };

const mediaDirectory = await mkdtemp(join(tmpdir(), 'graddeck-media-'));
afterAll(() => rm(mediaDirectory, { recursive: true }));

async function findFreePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

/** Runs the production entry on this test file's database and media directory, until the test ends. */
export async function startServerProcess(environment: Record<string, string> = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      BACK_OFFICE_API_KEY: dependencies.backOfficeApiKey,
      SIGNING_SECRET: dependencies.signingSecret,
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'hello@example.com',
      ...environment,
    },
  });
  const exitEvent = once(child, 'exit');

  /** Returns the exit code. */
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return (await exitEvent)[0];
  }

  onTestFinished(() => stop('SIGKILL'));
  await vi.waitFor(() => request(url).get('/health').expect(200), WAIT_OPTIONS);
  return { url, stop, createClient: (headers: Record<string, string>) => request.agent(url).set(headers) };
}
