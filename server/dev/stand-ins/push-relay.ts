import type { Response } from 'express';
import type { AddressedPushMessage, PushSender } from '../../src/notifications/push-sender.ts';

/** Carries push messages to the app's FakePushService. */
export interface PushRelay extends PushSender {
  /** Holds `response` open until `token` has messages, then answers with them. */
  addReceiver(token: string, response: Response): void;
  /** Closes the held connections, which would otherwise delay shutdown. */
  disconnectReceivers(): void;
}

export function createPushRelay(): PushRelay {
  let queuedMessages: AddressedPushMessage[] = [];
  const receivers = new Set<{ token: string; response: Response }>();

  function deliverMessages(token: string): void {
    const messages = queuedMessages.filter((message) => message.token === token);
    const tokenReceivers = [...receivers].filter((receiver) => receiver.token === token);
    if (messages.length === 0 || tokenReceivers.length === 0) return;

    queuedMessages = queuedMessages.filter((message) => message.token !== token);
    for (const receiver of tokenReceivers) {
      receivers.delete(receiver);
      receiver.response.json({ items: messages });
    }
  }

  return {
    async sendMessage(message) {
      queuedMessages.push(message);
      deliverMessages(message.token);
    },
    addReceiver(token, response) {
      const receiver = { token, response };
      receivers.add(receiver);
      response.set('Cache-Control', 'no-store').on('close', () => receivers.delete(receiver));
      deliverMessages(token);
    },
    disconnectReceivers() {
      for (const { response } of receivers) response.destroy();
    },
  };
}
