import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { database } from '../support/server.ts';
import { waitForBlockedStatement } from './table-lock.ts';

it.each(['sessions', 'users'])(
  'answers 401 to a write whose row in %s is deleted concurrently',
  async (tableName) => {
    const client = requestAs(await createAccount());
    const connection = await database.connect();
    await connection.query(`BEGIN; DELETE FROM ${tableName}`);

    const [response] = await Promise.all([
      client.put('/me/push-token').send({ token: 'phone', platform: 'ios' }),
      waitForBlockedStatement('transactionid').then(() => connection.query('COMMIT')),
    ]);
    connection.release();

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_token' });
  },
);
