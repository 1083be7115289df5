import { randomBytes } from 'node:crypto';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import {
  UnregisteredPushTokenError,
  type PushMessage,
  type PushSender,
} from '../../src/notifications/push-sender.ts';
import { enqueuePushMessage } from '../../src/notifications/service.ts';
import { createAccount, createSession } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { pushSender, sentPushMessages } from '../support/push-sender.ts';
import { app, clock, database, dependencies, runTasks } from '../support/server.ts';
import { retryTasks } from '../support/task-retries.ts';
import { registerPushToken } from '../support/users.ts';

const MESSAGE: PushMessage = { title: '3 new jobs', body: 'Analyst in London', data: { type: 'job_alert' } };

async function createAccountWithToken(token = 'phone') {
  const account = await createAccount();
  await registerPushToken(account, token);
  return account;
}

/** Returns the tokens that received the message. */
async function deliverMessage(userId: string, message = MESSAGE) {
  await enqueuePushMessage(database, userId, message);
  await runTasks();
  return sentPushMessages.map(({ token }) => token);
}

describe('push tokens', () => {
  it.each([
    [true, pushSender],
    [false, undefined],
  ])('reports isDeliveryConfigured as %s', async (isDeliveryConfigured, sender) => {
    const account = await createAccount();

    const response = await request(createApp({ ...dependencies, pushSender: sender }))
      .put('/me/push-token')
      .set(account.authHeaders)
      .send({ token: 'phone', platform: 'ios' });

    expect(response.body).toEqual({ isDeliveryConfigured });
  });

  it("replaces the session's previous token", async () => {
    const account = await createAccountWithToken('old');

    await registerPushToken(account, 'new');

    expect(await deliverMessage(account.id)).toEqual(['new']);
  });

  it('accepts a token of the maximum length', async () => {
    const token = String.fromCodePoint(
      ...[...randomBytes(1024)].map((byte, index) => 0x20000 + byte * 100 + index),
    );
    const account = await createAccountWithToken(token);

    expect(await deliverMessage(account.id)).toEqual([token]);
  });

  it('does not send a queued message to a phone that has changed account', async () => {
    const previousAccount = await createAccountWithToken('shared-phone');
    await enqueuePushMessage(database, previousAccount.id, MESSAGE);

    await createAccountWithToken('shared-phone');
    await runTasks();

    expect(sentPushMessages).toEqual([]);
  });

  it('removes the token at sign-out', async () => {
    const account = await createAccountWithToken();

    await request(app)
      .post('/auth/revoke')
      .type('form')
      .send({ token: account.refreshToken, client_id: 'graddeck-mobile' })
      .expect(200);

    expect(await deliverMessage(account.id)).toEqual([]);
  });

  it('removes the token on request', async () => {
    const account = await createAccountWithToken();

    await requestAs(account).delete('/me/push-token').expect(204);

    expect(await deliverMessage(account.id)).toEqual([]);
  });

  it('ignores the token of an expired session', async () => {
    const account = await createAccountWithToken();

    clock.setNow('2101-01-01T00:00:00Z');

    expect(await deliverMessage(account.id)).toEqual([]);
  });
});

describe('notification preferences', () => {
  async function createAccountWithoutJobAlerts() {
    const account = await createAccountWithToken();
    await requestAs(account)
      .put('/me/notification-preferences')
      .send({ isUnlockAlertEnabled: true, isJobAlertEnabled: false })
      .expect(200);
    return account;
  }

  it('starts with every alert enabled', async () => {
    const account = await createAccount();

    const response = await requestAs(account).get('/me/notification-preferences');

    expect(response.body).toEqual({ isUnlockAlertEnabled: true, isJobAlertEnabled: true });
  });

  it('suppresses a type of message that is switched off', async () => {
    const account = await createAccountWithoutJobAlerts();

    expect(await deliverMessage(account.id)).toEqual([]);
  });

  it('still sends the other type', async () => {
    const account = await createAccountWithoutJobAlerts();

    expect(await deliverMessage(account.id, { ...MESSAGE, data: { type: 'unlock', unlockId: '1' } })).toEqual(
      ['phone'],
    );
  });
});

describe('delivery', () => {
  it('retries only the device whose delivery failed', async () => {
    const account = await createAccountWithToken('phone');
    await registerPushToken(await createSession(account.id), 'tablet');
    const failingSender: PushSender = {
      sendMessage: (message) =>
        message.token === 'tablet'
          ? Promise.reject(new Error('Gateway down'))
          : pushSender.sendMessage(message),
    };
    await enqueuePushMessage(database, account.id, MESSAGE);

    await runTasks({ pushSender: failingSender });
    await retryTasks();

    expect(sentPushMessages.map(({ token }) => token)).toEqual(['phone', 'tablet']);
  });

  it('removes a token that the gateway reports as unregistered', async () => {
    const account = await createAccountWithToken();
    await enqueuePushMessage(database, account.id, MESSAGE);

    await runTasks({ pushSender: { sendMessage: () => Promise.reject(new UnregisteredPushTokenError()) } });

    expect(await deliverMessage(account.id)).toEqual([]);
  });

  it('completes the task when no gateway is configured', async () => {
    const account = await createAccountWithToken();
    await enqueuePushMessage(database, account.id, MESSAGE);

    expect(await runTasks({ pushSender: undefined })).toEqual([]);
  });
});
