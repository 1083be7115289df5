import { beforeEach } from 'vitest';
import type { Mailer, MailMessage } from '../../src/mail/mailer.ts';

export const sentMessages: MailMessage[] = [];

export const mailer: Mailer = {
  async sendMail(message) {
    sentMessages.push(message);
  },
};

beforeEach(() => {
  sentMessages.length = 0;
});
