import request from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import { MARKER_SCHEMA, seedDatabase } from '../../dev/seed.ts';
import { seedTestLogins, TEST_LOGINS } from '../../dev/test-logins.ts';
import { findCredentials } from '../../src/accounts/repository.ts';
import { DAY_MS } from '../../src/clock.ts';
import { createAccount } from '../support/accounts.ts';
import { publishNewsArticle } from '../support/insights.ts';
import { publishJob } from '../support/jobs.ts';
import { getServerUrl } from '../support/loopback.ts';
import { app, clock, database, dependencies } from '../support/server.ts';

const apiUrl = getServerUrl(app);
const authHeaders = { Authorization: `Bearer ${TEST_LOGINS.onboarded.accessToken}` };

beforeEach(async () => {
  await database.query(`DROP SCHEMA IF EXISTS ${MARKER_SCHEMA}`);
});

it('gives the onboarded login a full deck through its fixed token', async () => {
  await seedDatabase(dependencies, apiUrl);

  const response = await request(app).get('/deck').set(authHeaders);

  expect(response.body.cards).toHaveLength(20);
});

it('refreshes the dates in a database that it seeded before', async () => {
  await seedDatabase(dependencies, apiUrl);
  clock.advance(200 * DAY_MS);

  await seedDatabase(dependencies, apiUrl);

  const response = await request(app).get('/jobs?postedWithin=7').set(authHeaders);
  expect(response.body.items).toHaveLength(20);
});

it.each([
  ['an account', createAccount],
  ['a job', publishJob],
  ['an article', publishNewsArticle],
])('does not seed a database that already has %s', async (_description, createData) => {
  await createData();

  expect(await seedDatabase(dependencies, apiUrl)).toBe(false);
  expect(await findCredentials(database, TEST_LOGINS.onboarded.email)).toBeUndefined();
});

it("keeps a test login's edited profile", async () => {
  await seedTestLogins(dependencies, apiUrl);
  await request(app).put('/me/time-zone').set(authHeaders).send({ timeZone: 'Asia/Tokyo' });

  await seedTestLogins(dependencies, apiUrl);

  const response = await request(app).get('/me/profile').set(authHeaders);
  expect(response.body.timeZone).toBe('Asia/Tokyo');
});

it('imports the web-site login with a bcrypt hash', async () => {
  await seedTestLogins(dependencies, apiUrl);

  const credentials = await findCredentials(database, TEST_LOGINS.imported.email);

  expect(credentials?.passwordHash).toMatch(/^\$2b\$/);
});
