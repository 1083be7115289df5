import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import request from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { database, databaseUrl, dependencies } from '../support/server.ts';

export const WAIT_OPTIONS = { timeout: 45_000, interval: 100 };
const APPLICATION_NAME = 'server-process';

const mediaDirectory = await mkdtemp(join(tmpdir(), 'graddeck-media-'));
afterAll(() => rm(mediaDirectory, { recursive: true }));

function waitForListeningPort(child: ChildProcess) {
  return new Promise<number>((resolve, reject) => {
    createInterface({ input: child.stdout! }).on('line', (line) => {
      if (line.endsWith('"msg":"Listening"}')) resolve(JSON.parse(line).port);
    });
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
}

/** Ends the server processes' PostgreSQL sessions, and returns once they have ended. */
export async function terminateDatabaseSessions() {
  await database.query(
    `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
     WHERE application_name = $1 AND datname = current_database()`,
    [APPLICATION_NAME, WAIT_OPTIONS.timeout],
  );
}

/** Runs the production entry on this test file's database and media directory, until the test ends. */
export async function startServerProcess(environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      PGAPPNAME: APPLICATION_NAME,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: dependencies.publicUrl,
      BACK_OFFICE_API_KEY: dependencies.backOfficeApiKey,
      SIGNING_SECRET: dependencies.signingSecret,
      MEDIA_DIRECTORY: mediaDirectory,
      // Required by the configuration; these tests send no e-mail.
      SMTP_URL: 'smtp://localhost',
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

  onTestFinished(async () => {
    await stop('SIGKILL');
    // A killed process's statement keeps running, and could deadlock with the next test's TRUNCATE.
    await terminateDatabaseSessions();
  });
  const url = `http://127.0.0.1:${await waitForListeningPort(child)}`;
  return { url, stop, createClient: (headers: Record<string, string>) => request.agent(url).set(headers) };
}
