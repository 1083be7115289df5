import { beforeEach } from 'vitest';
import type { AddressedPushMessage, PushSender } from '../../src/notifications/push-sender.ts';

export const sentPushMessages: AddressedPushMessage[] = [];

export const pushSender: PushSender = {
  async sendMessage(message) {
    sentPushMessages.push(message);
  },
};

beforeEach(() => {
  sentPushMessages.length = 0;
});
