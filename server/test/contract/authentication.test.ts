import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.ts';
import { createAccount } from '../support/accounts.ts';
import { completeSignUp, postForm } from '../support/hosted-flow.ts';
import { backOfficeHeaders, clock } from '../support/server.ts';
import { OPERATIONS } from './operations.ts';
import { sendSampleRequest } from './requests.ts';

/** Returns the operations of `securityScheme` that do not answer `headers` with 401. */
async function listAcceptingOperations(securityScheme: string, headers: Record<string, string>) {
  const operations = OPERATIONS.filter((operation) => operation.securityScheme === securityScheme);
  expect(operations).not.toHaveLength(0);
  const responses = await Promise.all(
    operations.map((operation) => sendSampleRequest(operation, { headers })),
  );
  return operations
    .filter((_operation, index) => responses[index].status !== 401)
    .map(({ operationId }) => operationId);
}

describe('every user operation', () => {
  it('rejects a missing token', async () => {
    expect(await listAcceptingOperations('accessToken', {})).toEqual([]);
  });

  it('rejects an expired token', async () => {
    const tokens = await completeSignUp();

    clock.advance(15 * MINUTE_MS);

    expect(
      await listAcceptingOperations('accessToken', { Authorization: `Bearer ${tokens.access_token}` }),
    ).toEqual([]);
  });

  it('rejects a revoked token', async () => {
    const account = await createAccount();

    await postForm('/auth/revoke', { token: account.refreshToken });

    expect(await listAcceptingOperations('accessToken', account.authHeaders)).toEqual([]);
  });

  it('rejects the back-office key', async () => {
    expect(await listAcceptingOperations('accessToken', backOfficeHeaders)).toEqual([]);
  });
});

describe('every back-office operation', () => {
  it('rejects a missing key', async () => {
    expect(await listAcceptingOperations('backOfficeKey', {})).toEqual([]);
  });

  it("rejects a user's token", async () => {
    const account = await createAccount();

    expect(await listAcceptingOperations('backOfficeKey', account.authHeaders)).toEqual([]);
  });
});
