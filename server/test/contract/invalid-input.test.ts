import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeCursor } from '../../src/http/pagination.ts';
import { requestAs } from '../support/client.ts';
import { getCard, publishContent } from '../support/deck.ts';
import { publishBlogPost, publishInterview, publishNewsArticle } from '../support/insights.ts';
import { publishJob } from '../support/jobs.ts';
import { backOfficeHeaders } from '../support/server.ts';
import { createUser, type TestUser } from '../support/users.ts';
import { startUpload } from '../support/videos.ts';
import { listFields, OPERATIONS, type Operation, type Schema } from './operations.ts';
import { SAMPLE_ID, sendSampleRequest } from './requests.ts';

const SEED = 20270110;
const RUNS_PER_FIELD = 10;

const textArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    '\ud800',
    'a\udfff',
    '👩🏽‍🎓',
    "' & !(",
    '\\',
    '%',
    '{"}',
    '__proto__',
    'constructor',
    'Mars/Olympus',
    '+05:30',
    'ﷺ'.repeat(60),
  ),
  fc.fullUnicodeString(),
);
const dateArbitrary = fc.constantFrom(
  ...['2027-02-30', '0000-01-01', '1000-01-01', '2999-12-31', '9999-12-31'].flatMap((date) => [
    date,
    `${date}T00:00:00Z`,
  ]),
  '2027-01-01T23:59:60Z',
  '2027-01-01T00:00:00+23:59',
  `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
);
const numberArbitrary = fc.constantFrom(-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308);
const anyValueArbitrary = fc.oneof(
  textArbitrary,
  dateArbitrary,
  numberArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
);

function createValueArbitrary({ type, format }: Schema) {
  if (format?.startsWith('date')) return dateArbitrary;
  return fc.oneof(type === 'string' ? textArbitrary : numberArbitrary, anyValueArbitrary);
}

/** Creates the records that a sample request refers to, and returns the UUID that it needs. */
async function createSampleRecords({ path }: Operation, user: TestUser) {
  await publishJob({ id: SAMPLE_ID, companyId: SAMPLE_ID });
  for (const publish of [publishInterview, publishBlogPost, publishNewsArticle])
    await publish({ id: SAMPLE_ID });
  if (path.startsWith('/deck')) return (await getCard(user, SAMPLE_ID)).id;
  return path.includes('/video-cv') ? startUpload(user) : user.id;
}

const CASES = OPERATIONS.map((operation) => ({
  ...operation,
  fields: listFields(operation.inputSchema).filter(({ path }) => path.length > 1 || path[0] === 'body'),
})).filter(({ fields }) => fields.length > 0);

it.each(CASES)('$operationId answers any value in any field without a 5xx', async (operation) => {
  const user = await createUser();
  const uuid = await createSampleRecords(operation, user);
  const headers = operation.securityScheme === 'backOfficeKey' ? backOfficeHeaders : user.authHeaders;
  const overrideArbitrary = fc
    .constantFrom(...operation.fields)
    .chain(({ path, schema }) => createValueArbitrary(schema).map((value) => ({ path, value })));

  await fc.assert(
    fc.asyncProperty(overrideArbitrary, async (override) => {
      const response = await sendSampleRequest(operation, { headers, uuid, override });
      expect(response.status).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: RUNS_PER_FIELD * operation.fields.length },
  );
});

it.each(['/jobs?q=analyst', '/feed', '/insights'])(
  '%s answers an altered cursor without a 5xx',
  async (path) => {
    const client = requestAs(await createUser());
    await publishContent({ job: 21, blog: 21 });
    const cursorJson = Buffer.from((await client.get(path)).body.nextCursor, 'base64url').toString();

    await fc.assert(
      fc.asyncProperty(fc.nat(6), anyValueArbitrary, async (alteredIndex, replacement) => {
        let valueIndex = 0;
        const cursorValue = JSON.parse(cursorJson, (_key, value) =>
          valueIndex++ === alteredIndex ? replacement : value,
        );
        const response = await client.get(path).query({ cursor: encodeCursor(cursorValue) });
        expect(response.status).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: 200 },
    );
  },
);
