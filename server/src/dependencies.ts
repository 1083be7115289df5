import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './database/pool.ts';

export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  publicUrl: string;
  redirectUris: string[];
  backOfficeApiKey: string;
  signingSecret: string;
  trustedProxyCount: number;
}
