import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';
import { requireBackOfficeKey } from './back-office/authentication.ts';
import type { Dependencies } from './dependencies.ts';
import { createHealthRouter } from './health/router.ts';
import { handleError } from './http/error-handler.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createValidators } from './http/validation.ts';
import { createTopicsBackOfficeRouter } from './topics/back-office-router.ts';
import { createTopicsRouter } from './topics/router.ts';

/** These take forms and signed URLs, and validate their own input. */
const PUBLIC_ROUTER_FACTORIES = [createHealthRouter];

const BACK_OFFICE_ROUTER_FACTORIES = [createTopicsBackOfficeRouter];

const USER_ROUTER_FACTORIES = [createTopicsRouter];

/** Keeps personal data out of proxies and the phone's HTTP cache, which outlives a sign-out. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp(dependencies: Dependencies, { validateResponses = false } = {}): Express {
  const validators = createValidators(validateResponses);
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger), helmet(), compression(), disableCaching);
  app.use(PUBLIC_ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)));
  // Authentication precedes body parsing, so that an anonymous client cannot make the server buffer a batch.
  app.use(
    '/back-office',
    requireBackOfficeKey(dependencies.backOfficeApiKey),
    express.json({ limit: '64mb' }),
    validators,
    BACK_OFFICE_ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)),
  );
  app.use(
    express.json({ limit: '64kb' }),
    validators,
    USER_ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)),
  );
  app.use(handleError);
  return app;
}
