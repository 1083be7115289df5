import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export function getPort(server: Server) {
  return (server.address() as AddressInfo).port;
}

export function getServerUrl(server: Server) {
  return `http://127.0.0.1:${getPort(server)}`;
}

/** Returns the port. With `port` 0, the system chooses an unused one. */
export async function listenOnLoopback(server: Server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return getPort(server);
}
