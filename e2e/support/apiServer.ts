import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

export const BACK_OFFICE_API_KEY = 'e2e-back-office-key';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the development server on a free loopback port, with a database that `stop` drops. */
export async function startApiServer(previewUrl: string) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = fork('dev/e2e-main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      RCT_METRO_PORT: new URL(previewUrl).port,
      BACK_OFFICE_API_KEY,
    },
  });
  const exit = once(serverProcess, 'exit');
  await Promise.race([once(serverProcess, 'message'), exit]);
  if (serverProcess.exitCode !== null) {
    throw new Error(`The API server exited with code ${serverProcess.exitCode} during start-up`);
  }

  return {
    url,
    async stop() {
      if (serverProcess.connected) serverProcess.disconnect();
      await exit;
    },
  };
}
