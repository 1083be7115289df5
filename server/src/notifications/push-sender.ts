import type { Schemas } from '../api/types.ts';

export interface PushMessage {
  title: string;
  body: string;
  /** Tells the app which screen a tap opens. */
  data: { type: 'unlock'; unlockId: string } | { type: 'job_alert' };
}

export type AddressedPushMessage = Schemas['PushTokenInput'] & PushMessage;

export interface PushSender {
  /** Rejects with `UnregisteredPushTokenError` for a token that is permanently invalid. Other errors are retried. */
  sendMessage(message: AddressedPushMessage): Promise<void>;
}

export class UnregisteredPushTokenError extends Error {}
