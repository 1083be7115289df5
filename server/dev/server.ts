import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from '../src/app.ts';
import { APP_REDIRECT_URI } from '../src/auth/oauth-server.ts';
import { systemClock } from '../src/clock.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createPool } from '../src/database/pool.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { loadGazetteer } from '../src/locations/gazetteer.ts';
import { createLogger } from '../src/logger.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { createApiClient } from './api-client.ts';
import { createDevApp } from './app.ts';
import type { DevConfiguration } from './configuration.ts';
import { createDatabaseIfMissing } from './databases.ts';
import type { DevDependencies } from './dependencies.ts';
import { seedDatabase } from './seed.ts';
import { createPushRelay } from './stand-ins/push-relay.ts';

/** Creates, migrates and seeds the database, then serves the API with its stand-ins. */
export async function startDevServer(
  configuration: DevConfiguration,
  { mailer, videoStorage }: Pick<DevDependencies, 'mailer' | 'videoStorage'>,
): Promise<RunningServer & { isSeeded: boolean }> {
  const { DATABASE_URL, BACK_OFFICE_API_KEY, HOST, PORT, previewOrigins } = configuration;
  const logger = createLogger().child({}, { level: 'error' });
  await createDatabaseIfMissing(DATABASE_URL);
  await migrateDatabase(DATABASE_URL, logger);

  const dependencies = {
    database: createPool(DATABASE_URL, logger),
    clock: systemClock,
    logger,
    gazetteer: loadGazetteer(),
    mailer,
    pushSender: createPushRelay(),
    videoStorage,
    publicUrl: configuration.PUBLIC_URL,
    redirectUris: [APP_REDIRECT_URI, ...previewOrigins.map((origin) => `${origin}/auth/callback`)],
    backOfficeApiKey: BACK_OFFICE_API_KEY,
    signingSecret: configuration.SIGNING_SECRET,
    trustedProxyCount: configuration.TRUST_PROXY,
  } satisfies Dependencies;
  const productionApp = createApp(dependencies);

  // Seeding uses a loopback port of its own, so that PORT opens only when the catalogue is complete.
  const internalServer = productionApp.listen(0, '127.0.0.1');
  await once(internalServer, 'listening');
  const internalUrl = `http://127.0.0.1:${(internalServer.address() as AddressInfo).port}`;
  const isSeeded = await seedDatabase(dependencies, internalUrl);

  const app = createDevApp(productionApp, {
    ...dependencies,
    backOfficeClient: createApiClient(internalUrl, BACK_OFFICE_API_KEY),
    faultsByUserId: new Map(),
    previewOrigins,
  });
  const server = await startServer(app, dependencies, { host: HOST, port: PORT });

  return {
    isSeeded,
    async stop() {
      internalServer.close();
      dependencies.pushSender.disconnectReceivers();
      await server.stop();
    },
  };
}
