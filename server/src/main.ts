import { createApp } from './app.ts';
import { APP_REDIRECT_URI } from './auth/oauth-server.ts';
import { systemClock } from './clock.ts';
import { parseConfiguration } from './configuration.ts';
import { createPool } from './database/pool.ts';
import type { Dependencies } from './dependencies.ts';
import { loadGazetteer } from './locations/gazetteer.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { createGatewayPushSender } from './notifications/gateway-push-sender.ts';
import { startServer, waitForShutdownSignal } from './server.ts';
import { createFileVideoStorage } from './video-cv/file-video-storage.ts';

const configuration = parseConfiguration(process.env);
const logger = createLogger();
const dependencies: Dependencies = {
  database: createPool(configuration.DATABASE_URL, logger),
  clock: systemClock,
  logger,
  gazetteer: loadGazetteer(),
  mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
  pushSender: configuration.PUSH_GATEWAY_URL
    ? createGatewayPushSender(configuration.PUSH_GATEWAY_URL)
    : undefined,
  videoStorage: createFileVideoStorage(configuration.MEDIA_DIRECTORY),
  publicUrl: configuration.PUBLIC_URL,
  redirectUris: [APP_REDIRECT_URI],
  backOfficeApiKey: configuration.BACK_OFFICE_API_KEY,
  signingSecret: configuration.SIGNING_SECRET,
  trustedProxyCount: configuration.TRUST_PROXY,
};

const server = await startServer(createApp(dependencies), dependencies, {
  host: configuration.HOST,
  port: configuration.PORT,
});
await waitForShutdownSignal();
await server.stop();
