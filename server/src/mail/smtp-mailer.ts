import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

const SMTP_TIMEOUT_MS = 15_000;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Omits the original message, which quotes the SMTP server's reply and with it the recipient. */
function throwRedactedError({ code, command, responseCode }: SmtpError): never {
  throw new Error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
}

/** Connects only when it sends a message. */
export function createSmtpMailer(smtpUrl: string, from: string, timeoutMs: number = SMTP_TIMEOUT_MS): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from }).catch(throwRedactedError);
    },
  };
}
