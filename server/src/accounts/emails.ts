import { generateToken } from '../auth/tokens.ts';
import { DAY_MS, HOUR_MS } from '../clock.ts';
import type { Dependencies } from '../dependencies.ts';
import { renderTemplate } from '../pages/templates.ts';
import { insertEmailToken, type EmailPurpose } from './email-token-repository.ts';
import { findAccount } from './repository.ts';

export type EmailDependencies = Pick<Dependencies, 'database' | 'clock' | 'mailer' | 'publicUrl'>;

const EMAILS = {
  confirm_email: {
    path: '/auth/confirm-email',
    lifetimeMs: 7 * DAY_MS,
    subject: 'Confirm your email for GradDeck',
    introduction:
      'Welcome to GradDeck. Confirm your address so that recruiters who unlock your profile can contact you.',
    linkLabel: 'Confirm my email',
    footnote:
      'The link works once, for 7 days. If you didn’t create this account, you can ignore this email.',
  },
  reset_password: {
    path: '/auth/reset-password',
    lifetimeMs: HOUR_MS,
    subject: 'Reset your GradDeck password',
    introduction: 'We received a request to reset the password of your GradDeck account.',
    linkLabel: 'Choose a new password',
    footnote: 'The link works once, for an hour. If you didn’t ask for it, your password stays the same.',
  },
};

/** Generates the token when sending, so that the task queue never stores it. */
export async function sendAccountEmail(
  { database, clock, mailer, publicUrl }: EmailDependencies,
  userId: string,
  purpose: EmailPurpose,
): Promise<void> {
  const account = await findAccount(database, userId);
  if (!account || (purpose === 'confirm_email' && account.isEmailConfirmed)) return;

  const { path, lifetimeMs, ...content } = EMAILS[purpose];
  const token = generateToken();
  await insertEmailToken(
    database,
    userId,
    { token, purpose },
    new Date(clock.getNow().getTime() + lifetimeMs),
  );

  const linkUrl = `${publicUrl}${path}?token=${token}`;
  await mailer.sendMail({
    to: account.email,
    subject: content.subject,
    text: `${content.introduction}\n\n${content.linkLabel}:\n${linkUrl}\n\n${content.footnote}\n`,
    html: renderTemplate('email', { ...content, linkUrl }),
  });
}
