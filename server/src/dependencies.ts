import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './database/pool.ts';
import type { Gazetteer } from './locations/gazetteer.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushSender } from './notifications/push-sender.ts';
import type { VideoStorage } from './video-cv/video-storage.ts';

export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  gazetteer: Gazetteer;
  mailer: Mailer;
  /** Undefined when PUSH_GATEWAY_URL is not set. */
  pushSender: PushSender | undefined;
  videoStorage: VideoStorage;
  publicUrl: string;
  redirectUris: string[];
  backOfficeApiKey: string;
  signingSecret: string;
  trustedProxyCount: number;
}
