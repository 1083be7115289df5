import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HOUR_MS, MINUTE_MS } from '../clock.ts';
import type { Database } from '../database/pool.ts';
import { TooManyRequestsError } from '../http/errors.ts';

/** The limits per IP address are high because a whole campus can share one address. */
export const RATE_LIMITS = {
  signInPerAccount: { maxRequestCount: 10, windowMs: 15 * MINUTE_MS },
  signInPerIp: { maxRequestCount: 2000, windowMs: 15 * MINUTE_MS },
  signUpPerAccount: { maxRequestCount: 10, windowMs: HOUR_MS },
  signUpPerIp: { maxRequestCount: 2000, windowMs: HOUR_MS },
  passwordResetPerAccount: { maxRequestCount: 5, windowMs: HOUR_MS },
  passwordResetPerIp: { maxRequestCount: 500, windowMs: HOUR_MS },
  confirmationEmailPerAccount: { maxRequestCount: 5, windowMs: HOUR_MS },
  confirmationEmailPerIp: { maxRequestCount: 500, windowMs: HOUR_MS },
  uploadPerAccount: { maxRequestCount: 20, windowMs: HOUR_MS },
  uploadPerIp: { maxRequestCount: 2000, windowMs: HOUR_MS },
};

type RateLimitName = keyof typeof RATE_LIMITS;

function createLimiter(database: Database, limitName: RateLimitName): RateLimiterPostgres {
  const { maxRequestCount, windowMs } = RATE_LIMITS[limitName];
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: maxRequestCount,
    duration: windowMs / 1000,
  });
}

function hashSubject(subject: string): string {
  return hash('sha256', subject, 'base64url');
}

/** Counts one request by `subject`: a user ID, an e-mail address or an IP address. */
export async function consumeRateLimit(
  database: Database,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(database, limitName).consume(hashSubject(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSec = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw new TooManyRequestsError(
      'rate_limited',
      `Rate limit ${limitName} is exceeded; retry in ${retryAfterSec} seconds`,
      retryAfterSec,
    );
  }
}

export async function resetRateLimit(
  database: Database,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(database, limitName).delete(hashSubject(subject));
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
