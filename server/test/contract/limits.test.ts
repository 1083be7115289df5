import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { backOfficeHeaders } from '../support/server.ts';
import { listFields, OPERATIONS, type Schema } from './operations.ts';
import { sendSampleRequest } from './requests.ts';

const FIELDS = OPERATIONS.flatMap((operation) =>
  listFields(operation.inputSchema).map((field) => ({
    ...field,
    operation,
    label: [operation.operationId, ...field.path].join('/'),
  })),
);

function buildOversizedValue({ maxLength, maxItems, maximum }: Schema) {
  if (maxLength) return 'a'.repeat(maxLength + 1);
  if (maxItems) return Array.from({ length: maxItems + 1 }, (_value, index) => String(index));
  return maximum && maximum + 1;
}

it('documents a limit for every string, list and number', () => {
  const unlimitedFields = FIELDS.filter(({ schema }) => {
    const needsLimit =
      schema.type !== 'object' && schema.type !== 'boolean' && !schema.enum && !schema.format;
    return needsLimit && !buildOversizedValue(schema);
  });

  expect(unlimitedFields.map((field) => field.label)).toEqual([]);
});

it('answers a value over its limit with a 400 that names the field', async () => {
  const account = await createAccount();

  for (const { operation, path, schema, label } of FIELDS) {
    const value = buildOversizedValue(schema);
    if (!value || !operation.securityScheme) continue;
    const headers = operation.securityScheme === 'accessToken' ? account.authHeaders : backOfficeHeaders;

    const response = await sendSampleRequest(operation, { headers, override: { path, value } });

    expect(response.body, label).toMatchObject({
      status: 400,
      detail: expect.stringContaining(path.slice(1).join('/')),
    });
  }
});

it('answers a body over 64 KiB with a 413 that names the limit', async () => {
  const response = await requestAs(await createAccount())
    .put('/me/profile')
    .send({ university: 'a'.repeat(70_000) });

  expect(response.body).toMatchObject({ status: 413, detail: 'request/body must not exceed 65536 bytes' });
});

it('answers malformed JSON with 400', async () => {
  const response = await requestAs(await createAccount())
    .put('/me/profile')
    .type('json')
    .send('{"displayName":');

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
});
