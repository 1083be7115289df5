import { once } from 'node:events';
import request from 'supertest';
import { afterAll } from 'vitest';
import { createApiClient } from '../../dev/api-client.ts';
import { createDevApp } from '../../dev/app.ts';
import type { DevDependencies } from '../../dev/dependencies.ts';
import type { Faults } from '../../dev/stand-ins/faults.ts';
import { createPrintingMailer } from '../../dev/stand-ins/printing-mailer.ts';
import { createPushRelay } from '../../dev/stand-ins/push-relay.ts';
import { createApp } from '../../src/app.ts';
import type { SignedInUser } from '../support/client.ts';
import { getServerUrl } from '../support/loopback.ts';
import { app, dependencies } from '../support/server.ts';

export const PREVIEW_ORIGIN = 'http://localhost:8081';

export const devDependencies: DevDependencies = {
  ...dependencies,
  mailer: createPrintingMailer(() => undefined),
  pushSender: createPushRelay(),
  backOfficeClient: createApiClient(getServerUrl(app), dependencies.backOfficeApiKey),
  faultsByUserId: new Map(),
  previewOrigins: [PREVIEW_ORIGIN],
};

export const devApp = createDevApp(createApp(devDependencies), devDependencies).listen(0, '127.0.0.1');
await once(devApp, 'listening');

afterAll(() => void devApp.close());

export function setFaults(user: SignedInUser, faults: Faults) {
  return request(devApp).post('/dev/me/faults').set(user.authHeaders).send(faults).expect(200);
}
