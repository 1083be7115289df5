import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseConfiguration, type Configuration } from '../src/configuration.ts';
import { DEV_DATABASE_URL } from './databases.ts';

const DEFAULT_PORT = '3000';
const DEFAULT_METRO_PORT = '8081';
/** Container bridges and VPN tunnels, which a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|tun|utun|tailscale)/i;

export interface DevConfiguration extends Configuration {
  /** The origins of the browser preview, which get CORS access and a redirect URI. */
  previewOrigins: string[];
}

export function findNetworkAddress(interfaces = networkInterfaces()): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Fills in a development default for each setting that `environment` lacks. */
export function parseDevConfiguration(
  environment: NodeJS.ProcessEnv,
  networkAddress = '127.0.0.1',
): DevConfiguration {
  const port = environment.PORT || DEFAULT_PORT;
  const configuration = parseConfiguration({
    DATABASE_URL: DEV_DATABASE_URL,
    PORT: port,
    PUBLIC_URL: `http://${networkAddress}:${port}`,
    BACK_OFFICE_API_KEY: 'dev-back-office-key',
    SIGNING_SECRET: 'dev-signing-secret',
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
    // Required by parseConfiguration; the printing mailer reads neither.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'hello@example.com',
    ...environment,
  });
  const metroPort = environment.RCT_METRO_PORT || DEFAULT_METRO_PORT;
  const hostNames = new Set(['localhost', '127.0.0.1', new URL(configuration.PUBLIC_URL).hostname]);
  return {
    ...configuration,
    previewOrigins: [...hostNames].map((hostName) => `http://${hostName}:${metroPort}`),
  };
}
