import { expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.ts';
import { startSmtpServer } from './smtp-server.ts';

const FROM = 'GradDeck <hello@example.com>';
const MESSAGE = { to: 'amara@example.com', subject: 'Welcome', text: 'Plain body', html: '<p>HTML body</p>' };

it('delivers a message with its text and HTML parts', async () => {
  const server = await startSmtpServer();

  await createSmtpMailer(server.url, FROM).sendMail(MESSAGE);

  expect(server.commands).toEqual(
    expect.arrayContaining(['MAIL FROM:<hello@example.com>', 'RCPT TO:<amara@example.com>']),
  );
  expect(server.messageLines).toEqual(
    expect.arrayContaining(['Subject: Welcome', 'Plain body', '<p>HTML body</p>']),
  );
});

it('reports a refused recipient without the address', async () => {
  const server = await startSmtpServer({ RCPT: '550 No mailbox for amara@example.com' });

  await expect(createSmtpMailer(server.url, FROM).sendMail(MESSAGE)).rejects.toEqual(
    new Error('SMTP delivery failed: {"code":"EENVELOPE","command":"RCPT TO","responseCode":550}'),
  );
});

it('rejects when the server fails after receiving the message', async () => {
  const server = await startSmtpServer({ '.': '451 Try again later' });

  await expect(createSmtpMailer(server.url, FROM).sendMail(MESSAGE)).rejects.toThrow('451');
});

it('times out when the server stops replying', async () => {
  const server = await startSmtpServer({ MAIL: null });
  const timeoutMs = 200;

  await expect(createSmtpMailer(server.url, FROM, timeoutMs).sendMail(MESSAGE)).rejects.toThrow('ETIMEDOUT');
});
