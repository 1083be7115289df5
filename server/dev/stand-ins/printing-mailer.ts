import type { Mailer, MailMessage } from '../../src/mail/mailer.ts';

export interface PrintingMailer extends Mailer {
  /** Oldest first. */
  listMessages(recipient: string): MailMessage[];
}

export function createPrintingMailer(printText: (text: string) => void): PrintingMailer {
  const messages: MailMessage[] = [];
  return {
    async sendMail(message) {
      messages.push(message);
      printText(`\nTo: ${message.to}\nSubject: ${message.subject}\n\n${message.text}\n`);
    },
    listMessages: (recipient) => messages.filter(({ to }) => to === recipient),
  };
}
