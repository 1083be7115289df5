import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { isStorableText } from '../text/storable-text.ts';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

/** Accepts international addresses, but no character that has a meaning in a To header. */
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

const emailFormatSchema = z
  .string()
  .min(1, 'Enter your email address')
  .max(MAX_EMAIL_LENGTH, `Use an email address of ${MAX_EMAIL_LENGTH} characters or fewer`)
  .regex(EMAIL_PATTERN, 'Enter an email address like name@example.com');

/** Outputs the stored form of an address. Its domain is in Punycode, which is what some browsers submit. */
export const emailSchema = z
  .string('Enter your email address')
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(emailFormatSchema)
  .transform((email) => {
    const [localPart, domain] = email.split('@');
    return `${localPart}@${domainToASCII(domain)}`;
  })
  .pipe(emailFormatSchema);

/** Has no minimum length, because the web site may have allowed shorter passwords. */
export const currentPasswordSchema = z
  .string('Enter a password')
  .min(1, 'Enter a password')
  .refine(
    (password) => [...password].length <= MAX_PASSWORD_LENGTH,
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer`,
  )
  .refine(isStorableText, 'This password has a character that we can’t accept');

export const newPasswordSchema = currentPasswordSchema.refine(
  (password) => [...password].length >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);
