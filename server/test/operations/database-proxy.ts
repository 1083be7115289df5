import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../support/loopback.ts';
import { database, databaseUrl } from '../support/server.ts';

const APPLICATION_NAME = 'proxied-server';

/** Restarts PostgreSQL as one client sees it, because other tests share the real server. */
export async function startDatabaseProxy() {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  const proxyPort = await listenOnLoopback(server);
  onTestFinished(() => void server.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  proxyUrl.searchParams.set('application_name', APPLICATION_NAME);
  return {
    url: proxyUrl.href,
    async stopDatabase() {
      server.close();
      await database.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1 AND datname = current_database()',
        [APPLICATION_NAME],
      );
      for (const socket of sockets) socket.destroy();
    },
    startDatabase: () => listenOnLoopback(server, proxyPort),
  };
}
