import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { insertUser, markEmailConfirmed } from '../../src/accounts/repository.ts';
import { hashPassword } from '../../src/auth/passwords.ts';
import { findSessionByAccessToken, findSessionByRefreshToken } from '../../src/auth/session-repository.ts';
import { requireBackOfficeKey } from '../../src/back-office/authentication.ts';
import { readBearerToken } from '../../src/http/credentials.ts';
import { BadRequestError, ConflictError, UnauthorizedError } from '../../src/http/errors.ts';
import type { DevDependencies } from '../dependencies.ts';
import { expireSavedJob, unlockProfile } from './back-office.ts';
import { faultsSchema } from './faults.ts';
import { startDevSession } from './sessions.ts';

const accountSchema = z.object({
  email: z.email().toLowerCase(),
  password: z.string(),
  isEmailConfirmed: z.boolean(),
});

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new BadRequestError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

/** Also accepts a refresh token, because the developer panel cannot renew an expired access token. */
function requireSessionToken({ database, clock }: DevDependencies): RequestHandler {
  return async (request, response, next) => {
    const token = readBearerToken(request) ?? '';
    const session =
      (await findSessionByAccessToken(database, token, clock.getNow())) ??
      (await findSessionByRefreshToken(database, token, clock.getNow()));
    if (!session) throw new UnauthorizedError('invalid_token', 'The token in Authorization has no session');
    response.locals.userId = session.userId;
    next();
  };
}

/** The controls of the stand-ins, for the developer panel and the end-to-end tests. */
export function createStandInsRouter(dependencies: DevDependencies): Router {
  const { database, clock, mailer, pushSender, faultsByUserId, backOfficeApiKey } = dependencies;
  const router = Router();
  router.use(express.json());
  router.use(['/accounts', '/mail'], requireBackOfficeKey(backOfficeApiKey));
  router.use('/me', requireSessionToken(dependencies));

  router.post('/push/:token', (request, response) => pushSender.addReceiver(request.params.token, response));

  router.get('/mail/:recipient', (request, response) => {
    response.json({ items: mailer.listMessages(request.params.recipient) });
  });

  router.post('/accounts', async (request, response) => {
    const { email, password, isEmailConfirmed } = parseBody(accountSchema, request.body);
    const passwordHash = await hashPassword(password);
    const userId = await insertUser(database, { email, passwordHash }, clock.getNow());
    if (!userId) throw new ConflictError('account_exists', `email ${email} already has an account`);
    if (isEmailConfirmed) await markEmailConfirmed(database, userId, clock.getNow());
    response.json(await startDevSession(dependencies, userId));
  });

  router.post('/me/sessions', async (_request, response) => {
    response.json(await startDevSession(dependencies, response.locals.userId));
  });

  router.post('/me/faults', (request, response) => {
    const { userId } = response.locals;
    faultsByUserId.set(userId, { ...faultsByUserId.get(userId), ...parseBody(faultsSchema, request.body) });
    response.json(faultsByUserId.get(userId));
  });

  router.post('/me/unlock', async (_request, response) => {
    response.json(await unlockProfile(dependencies, response.locals.userId));
  });

  router.post('/me/expire-saved-job', async (_request, response) => {
    response.json(await expireSavedJob(dependencies, response.locals.userId));
  });

  return router;
}
