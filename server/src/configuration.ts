import { resolve } from 'node:path';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 16;

const configurationSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  /** With 0, the system chooses an unused port. */
  PORT: z.coerce.number().int().min(0).max(65535),
  // The hosted pages link to absolute paths, so the server cannot be mounted below one.
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'must be an origin, without a path')
    .transform((url) => url.replace(/\/$/, '')),
  BACK_OFFICE_API_KEY: z.string().min(MIN_SECRET_LENGTH),
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  MEDIA_DIRECTORY: z
    .string()
    .min(1)
    .transform((path) => resolve(path)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('0.0.0.0'),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export type Configuration = z.infer<typeof configurationSchema>;

function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  // The message omits values, because several of them are secrets.
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  return parseEnvironment(configurationSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configurationSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
