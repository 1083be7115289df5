import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import { handleError } from '../src/http/error-handler.ts';
import { createRequestLogger } from '../src/http/request-logger.ts';
import type { DevDependencies } from './dependencies.ts';
import { createSampleSitesRouter } from './sample-sites/router.ts';
import { createFaultMiddleware } from './stand-ins/faults.ts';
import { createStandInsRouter } from './stand-ins/router.ts';

const PREFLIGHT_MAX_AGE_SEC = 7200;

/** Omits the header that helmet sets later, which would block the preview's cross-origin <video> requests. */
function omitResourcePolicy(_request: Request, response: Response, next: NextFunction): void {
  const setHeader = response.setHeader.bind(response);
  response.setHeader = (name, value) =>
    name.toLowerCase() === 'cross-origin-resource-policy' ? response : setHeader(name, value);
  next();
}

/** Puts the stand-ins, and what the browser preview needs, in front of the unchanged `productionApp`. */
export function createDevApp(productionApp: Express, dependencies: DevDependencies): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use(cors({ origin: dependencies.previewOrigins, maxAge: PREFLIGHT_MAX_AGE_SEC }));
  app.use('/dev/media', express.static(fileURLToPath(new URL('media', import.meta.url))));
  app.use(
    '/dev',
    createRequestLogger(dependencies.logger),
    createSampleSitesRouter(dependencies),
    createStandInsRouter(dependencies),
    handleError,
  );
  app.use('/media', omitResourcePolicy);
  app.use(createFaultMiddleware(dependencies, dependencies.faultsByUserId), productionApp);
  return app;
}
