import { UnregisteredPushTokenError, type PushSender } from './push-sender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

/**
 * Posts each message to `gatewayUrl` as JSON: `{ token, platform, title, body, data }`. The gateway answers 2xx
 * when it has accepted the message, and 410 when APNs or FCM no longer knows the token.
 */
export function createGatewayPushSender(gatewayUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): PushSender {
  return {
    async sendMessage({ token, platform, title, body, data }) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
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
