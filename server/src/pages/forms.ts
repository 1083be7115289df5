import type { Request, Response } from 'express';
import { z } from 'zod';
import { currentPasswordSchema, emailSchema, MIN_PASSWORD_LENGTH } from '../accounts/credential-schemas.ts';
import { renderTemplate } from './templates.ts';

/** Messages by field name. A page shows the first one of each field. */
export type FieldErrors = Partial<Record<string, string[]>>;

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const WRONG_CREDENTIALS_ERRORS: FieldErrors = {
  password: ['That email and password don’t match. Try again, or reset your password.'],
};

export function parseForm<Values>(
  schema: z.ZodType<Values>,
  request: Request,
): { values?: Values; errors?: FieldErrors } {
  const result = schema.safeParse(request.body ?? {});
  return result.success ? { values: result.data } : { errors: z.flattenError(result.error).fieldErrors };
}

/** Reads a missing or repeated parameter as empty. */
export function readText(parameter: unknown): string {
  return typeof parameter === 'string' ? parameter : '';
}

/** Fills in the submitted address again, but never the password. */
export function sendForm(response: Response, templateName: string, data: object, errors?: FieldErrors): void {
  const email = readText(response.req.body?.email);
  response
    .status(errors ? 400 : 200)
    .send(renderTemplate(templateName, { email, errors, minPasswordLength: MIN_PASSWORD_LENGTH, ...data }));
}
