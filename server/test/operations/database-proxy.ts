import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../support/loopback.ts';
import { databaseUrl } from '../support/server.ts';
import { terminateDatabaseSessions } from './server-process.ts';

/** Restarts PostgreSQL as a server process sees it, because other tests share the real server. */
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
  return {
    url: proxyUrl.href,
    async stopDatabase() {
      server.close();
      await terminateDatabaseSessions();
      for (const socket of sockets) socket.destroy();
    },
    startDatabase: () => listenOnLoopback(server, proxyPort),
  };
}
