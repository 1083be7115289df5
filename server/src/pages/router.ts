import { fileURLToPath } from 'node:url';
import express, { Router, type RequestHandler } from 'express';
import { contentSecurityPolicy, crossOriginOpenerPolicy } from 'helmet';
import type { Dependencies } from '../dependencies.ts';
import { createAuthorizationRouter } from './authorization-router.ts';
import { createConfirmationRouter } from './confirmation-router.ts';
import { createDeletionRouter } from './deletion-router.ts';
import { handlePageError } from './error-handler.ts';
import { createPasswordRouter } from './password-router.ts';
import { renderTemplate } from './templates.ts';

const PAGE_PATHS = [
  '/auth/authorize',
  '/auth/confirm-email',
  '/auth/forgot-password',
  '/auth/reset-password',
  '/account/delete',
  '/privacy',
];

/** A URI with a custom scheme has no origin, so the policy names its scheme. */
function getPolicySource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

function createPagePolicies(redirectUris: string[]): RequestHandler[] {
  return [
    contentSecurityPolicy({
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers also apply form-action to the redirect that follows a submission.
        formAction: ["'self'", ...redirectUris.map(getPolicySource)],
      },
    }),
    // A client that opens Sign in as a pop-up receives the result through window.opener.
    crossOriginOpenerPolicy({ policy: 'unsafe-none' }),
  ];
}

export function createPagesRouter(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'redirectUris'>,
): Router {
  const router = Router();

  router.use(
    '/assets',
    express.static(fileURLToPath(new URL('../../public', import.meta.url)), {
      fallthrough: false,
      setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=3600'),
    }),
  );
  router.use(
    PAGE_PATHS,
    createPagePolicies(dependencies.redirectUris),
    express.urlencoded({ limit: '16kb' }),
  );
  router.use(
    createAuthorizationRouter(dependencies),
    createPasswordRouter(dependencies),
    createConfirmationRouter(dependencies),
    createDeletionRouter(dependencies),
  );
  router.get('/privacy', (_request, response) => {
    response.send(renderTemplate('privacy', {}));
  });

  router.use(handlePageError);
  return router;
}
