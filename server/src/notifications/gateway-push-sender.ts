import { urlToHttpOptions } from 'node:url';
import { UnregisteredPushTokenError, type PushSender } from './push-sender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

/**
 * Posts each message to `gatewayUrl` as JSON: `{ token, platform, title, body, data }`. The gateway answers 2xx
 * when it has accepted the message, and 410 when APNs or FCM no longer knows the token. Credentials in `gatewayUrl`
 * are sent as HTTP Basic authentication.
 */
export function createGatewayPushSender(gatewayUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): PushSender {
  // fetch rejects a URL that contains credentials.
  const url = new URL(gatewayUrl);
  const { auth } = urlToHttpOptions(url);
  const headers = {
    'Content-Type': 'application/json',
    ...(auth && { Authorization: `Basic ${Buffer.from(auth).toString('base64')}` }),
  };

  return {
    async sendMessage({ token, platform, title, body, data }) {
      const response = await fetch(url.origin + url.pathname + url.search, {
        method: 'POST',
        headers,
        body: JSON.stringify({ token, platform, title, body, data }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (response.status === 410)
        throw new UnregisteredPushTokenError('The push gateway returned status 410');
      if (!response.ok) throw new Error(`The push gateway returned status ${response.status}; expected 2xx`);
    },
  };
}
