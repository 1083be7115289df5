import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.ts';
import { startWorker } from './worker.ts';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
/** Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  /** Drains requests and tasks, then closes the database pool. */
  stop(): Promise<void>;
}

/** Serves `app` and runs the background worker. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  { host, port }: { host: string; port: number },
): Promise<RunningServer> {
  const { database, logger } = dependencies;
  const worker = await startWorker(dependencies);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');
  logger.info({ host, port: (server.address() as AddressInfo).port }, 'Listening');

  async function stop(): Promise<void> {
    logger.info('Draining requests and tasks');
    server.close();
    // close() ends only the connections that are idle at that moment.
    setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
    setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    await Promise.all([once(server, 'close'), worker.stop()]);
    await database.end();
  }

  return { stop };
}

/** The listeners stay registered: npm forwards a terminal's SIGINT, so the signal can arrive twice. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}
