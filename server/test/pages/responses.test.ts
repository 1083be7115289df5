import fc from 'fast-check';
import request from 'supertest';
import { expect, it } from 'vitest';
import { PASSWORD, renameTableTemporarily } from '../support/accounts.ts';
import {
  AUTHORIZATION_QUERY,
  EMAIL,
  fetchAuthorizationPage,
  postForm,
  submitSignIn,
} from '../support/hosted-flow.ts';
import { app } from '../support/server.ts';

it('shows the privacy policy without a session', async () => {
  expect((await request(app).get('/privacy').expect(200)).text).toContain('<h1>Privacy policy</h1>');
});

it('serves every asset that a page refers to', async () => {
  const assetPaths = new Set((await fetchAuthorizationPage()).text.match(/\/assets\/[^"#]+/g));

  expect(assetPaths).toContain('/assets/theme.css');
  for (const path of assetPaths)
    await request(app)
      .get(path)
      .expect(200)
      .expect('Cache-Control', /public/);
});

it('shows an error page without the cause when the database fails', async () => {
  await renameTableTemporarily('rate_limits');

  const { text } = await submitSignIn().expect(500);

  expect(text).toContain('<h1>Something went wrong</h1>');
  expect(text).not.toContain('rate_limits');
});

it('shows an error page for an oversized form', async () => {
  expect(await submitSignIn({ email: 'a'.repeat(20_000) })).toMatchObject({ status: 413, type: 'text/html' });
});

it.each([
  '/auth/authorize',
  '/auth/token',
  '/auth/revoke',
  '/auth/confirm-email',
  '/auth/forgot-password',
  '/auth/reset-password',
  '/account/delete',
])('answers arbitrary forms at %s without a server error', async (path) => {
  const generateValue = (...validValues: string[]) =>
    fc.oneof(
      fc.constantFrom(...validValues),
      fc.constantFrom('', '\0'.repeat(8)),
      fc.string({ unit: 'binary' }),
    );
  const forms = fc.record(
    {
      email: generateValue(EMAIL),
      password: generateValue(PASSWORD),
      token: generateValue('unknown'),
      code: generateValue('unknown'),
      refresh_token: generateValue('unknown'),
      client_id: generateValue(AUTHORIZATION_QUERY.client_id),
      grant_type: generateValue('authorization_code', 'refresh_token'),
    },
    { requiredKeys: [] },
  );

  await fc.assert(
    fc.asyncProperty(forms, fc.constantFrom('login', 'create'), async (fields, prompt) => {
      const response = await postForm(path, fields).query({ ...AUTHORIZATION_QUERY, prompt });
      expect(response.status).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 100 },
  );
});
