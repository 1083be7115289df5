import { waitForShutdownSignal } from '../src/server.ts';
import { createFileVideoStorage } from '../src/video-cv/file-video-storage.ts';
import { findNetworkAddress, parseDevConfiguration, type DevConfiguration } from './configuration.ts';
import { startDevServer } from './server.ts';
import { createPrintingMailer } from './stand-ins/printing-mailer.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins.ts';

function formatTestLogins(): string {
  const rows = Object.values(TEST_LOGINS).map(
    ({ email, accessToken, note }) => `  ${email.padEnd(21)}${accessToken.padEnd(17)}${note}`,
  );
  return [`Test logins and their bearer tokens (password: ${TEST_PASSWORD})`, ...rows].join('\n');
}

function formatSummary(configuration: DevConfiguration, isSeeded: boolean): string {
  return `
Browser preview    ${configuration.previewOrigins[0]}
Metro, for phones  ${configuration.previewOrigins.at(-1)}
API                ${configuration.PUBLIC_URL}
Back-office key    ${configuration.BACK_OFFICE_API_KEY}

${isSeeded ? formatTestLogins() : 'DATABASE_URL already has other data, so it got no fixtures or test logins.'}
`;
}

try {
  const configuration = parseDevConfiguration(process.env, findNetworkAddress());
  const server = await startDevServer(configuration, {
    mailer: createPrintingMailer(console.log),
    videoStorage: createFileVideoStorage(configuration.MEDIA_DIRECTORY),
  });
  console.log(formatSummary(configuration, server.isSeeded));
  await waitForShutdownSignal();
  await server.stop();
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
