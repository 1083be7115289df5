import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';
import { createAccountsBackOfficeRouter } from './accounts/back-office-router.ts';
import { createAccountsRouter } from './accounts/router.ts';
import { createApplicationsRouter } from './applications/router.ts';
import { requireSession } from './auth/require-session.ts';
import { createTokenRouter } from './auth/token-router.ts';
import { requireBackOfficeKey } from './back-office/authentication.ts';
import { createCompaniesBackOfficeRouter } from './companies/back-office-router.ts';
import { createCompaniesRouter } from './companies/router.ts';
import { createDeckRouter } from './deck/router.ts';
import type { Dependencies } from './dependencies.ts';
import { createFavouritesRouter } from './favourites/router.ts';
import { createFeedRouter } from './feed/router.ts';
import { createHealthRouter } from './health/router.ts';
import { createHiddenCompaniesRouter } from './hidden-companies/router.ts';
import { handleError } from './http/error-handler.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createValidators } from './http/validation.ts';
import { createInsightsBackOfficeRouter } from './insights/back-office-router.ts';
import { createInsightsRouter } from './insights/router.ts';
import { createJobAlertsRouter } from './job-alerts/router.ts';
import { createJobReportsBackOfficeRouter } from './job-reports/back-office-router.ts';
import { createJobReportsRouter } from './job-reports/router.ts';
import { createJobsBackOfficeRouter } from './jobs/back-office-router.ts';
import { createJobsRouter } from './jobs/router.ts';
import { createLocationsRouter } from './locations/router.ts';
import { createNotificationsRouter } from './notifications/router.ts';
import { createPagesRouter } from './pages/router.ts';
import { createProfilesRouter } from './profiles/router.ts';
import { createSavedInsightsRouter } from './saved-insights/router.ts';
import { createTopicsBackOfficeRouter } from './topics/back-office-router.ts';
import { createTopicsRouter } from './topics/router.ts';
import { createUnlocksBackOfficeRouter } from './unlocks/back-office-router.ts';
import { createUnlocksRouter } from './unlocks/router.ts';
import { createPlaybackRouter } from './video-cv/playback-router.ts';
import { createVideoCvRouter } from './video-cv/router.ts';

/** These take forms and signed URLs, and validate their own input. */
const PUBLIC_ROUTER_FACTORIES = [
  createTokenRouter,
  createHealthRouter,
  createPagesRouter,
  createPlaybackRouter,
];

const BACK_OFFICE_ROUTER_FACTORIES = [
  createAccountsBackOfficeRouter,
  createCompaniesBackOfficeRouter,
  createInsightsBackOfficeRouter,
  createJobReportsBackOfficeRouter,
  createJobsBackOfficeRouter,
  createTopicsBackOfficeRouter,
  createUnlocksBackOfficeRouter,
];

const USER_ROUTER_FACTORIES = [
  createAccountsRouter,
  createApplicationsRouter,
  createCompaniesRouter,
  createDeckRouter,
  createFavouritesRouter,
  createFeedRouter,
  createHiddenCompaniesRouter,
  createInsightsRouter,
  createJobAlertsRouter,
  createJobReportsRouter,
  createJobsRouter,
  createLocationsRouter,
  createNotificationsRouter,
  createProfilesRouter,
  createSavedInsightsRouter,
  createTopicsRouter,
  createUnlocksRouter,
  createVideoCvRouter,
];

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
    requireSession(dependencies),
    express.json({ limit: '64kb' }),
    validators,
    USER_ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)),
  );
  app.use(handleError);
  return app;
}
