export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the message was not accepted. The error is logged, so it must not quote `message`. */
  sendMail(message: MailMessage): Promise<void>;
}
