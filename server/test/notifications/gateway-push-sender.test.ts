import { createServer, type RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createGatewayPushSender } from '../../src/notifications/gateway-push-sender.ts';
import {
  UnregisteredPushTokenError,
  type AddressedPushMessage,
} from '../../src/notifications/push-sender.ts';
import { listenOnLoopback } from '../support/loopback.ts';

const MESSAGE: AddressedPushMessage = {
  token: 'device-token',
  platform: 'android',
  title: 'Müller & Söhne unlocked your profile',
  body: 'Tap to see their jobs.',
  data: { type: 'unlock', unlockId: '1' },
};

async function startGateway(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}/push`;
}

it('posts the message as JSON', async () => {
  const requests: object[] = [];
  const url = await startGateway(async (request, response) => {
    requests.push({
      method: request.method,
      type: request.headers['content-type'],
      body: await json(request),
    });
    response.writeHead(202).end();
  });

  await createGatewayPushSender(url).sendMessage(MESSAGE);

  expect(requests).toEqual([{ method: 'POST', type: 'application/json', body: MESSAGE }]);
});

it("sends the URL's credentials as Basic authentication", async () => {
  let authorization: string | undefined;
  const url = await startGateway((request, response) => {
    authorization = request.headers.authorization;
    response.end();
  });

  await createGatewayPushSender(url.replace('//', '//graddeck:p%40ss@')).sendMessage(MESSAGE);

  expect(authorization).toBe(`Basic ${btoa('graddeck:p@ss')}`);
});

it('rejects when the gateway fails', async () => {
  const url = await startGateway((_request, response) => response.writeHead(503).end());

  await expect(createGatewayPushSender(url).sendMessage(MESSAGE)).rejects.toThrow('status 503');
});

it('reports status 410 as an unregistered token', async () => {
  const url = await startGateway((_request, response) => response.writeHead(410).end());

  await expect(createGatewayPushSender(url).sendMessage(MESSAGE)).rejects.toThrow(UnregisteredPushTokenError);
});

it('times out when the gateway does not answer', async () => {
  const url = await startGateway((request) => request.resume());

  await expect(createGatewayPushSender(url, 50).sendMessage(MESSAGE)).rejects.toThrow('timeout');
});
