// Playwright forks this entry. It serves a new database, and drops it when the parent disconnects or ends.
import { once } from 'node:events';
import { waitForShutdownSignal } from '../src/server.ts';
import { parseDevConfiguration } from './configuration.ts';
import { dropDatabase, generateDatabaseUrl } from './databases.ts';
import { createMemoryVideoStorage } from './memory-video-storage.ts';
import { startDevServer } from './server.ts';
import { createPrintingMailer } from './stand-ins/printing-mailer.ts';

const shutdownRequest = Promise.race([once(process, 'disconnect'), waitForShutdownSignal()]);
const databaseUrl = generateDatabaseUrl('graddeck_e2e');

try {
  const server = await startDevServer(parseDevConfiguration({ ...process.env, DATABASE_URL: databaseUrl }), {
    mailer: createPrintingMailer(() => undefined),
    videoStorage: createMemoryVideoStorage(),
  });
  if (process.connected) process.send?.('listening');
  await shutdownRequest;
  await server.stop();
} finally {
  await dropDatabase(databaseUrl);
}
