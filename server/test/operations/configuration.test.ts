import { expect, it } from 'vitest';
import { parseConfiguration, parseDatabaseUrl } from '../../src/configuration.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://graddeck:password@localhost/graddeck',
  PORT: '3000',
  PUBLIC_URL: 'http://127.0.0.1:3000/',
  BACK_OFFICE_API_KEY: 'a-long-back-office-key',
  SIGNING_SECRET: 'a-long-signing-secret',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'GradDeck <hello@example.com>',
};

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfiguration(ENVIRONMENT).PUBLIC_URL).toBe('http://127.0.0.1:3000');
});

it.each(Object.keys(ENVIRONMENT))('names a missing %s', (name) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is missing`);
});

it.each([
  ['PORT', '70000'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'https://example.com/api'],
  ['SIGNING_SECRET', 'short'],
  ['TRUST_PROXY', 'true'],
])('names an invalid %s', (name, value) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});

it('needs only DATABASE_URL for a migration', () => {
  const { DATABASE_URL } = ENVIRONMENT;

  expect(parseDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});
