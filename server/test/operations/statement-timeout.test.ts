import { expect, it } from 'vitest';
import { convertToHttpError } from '../../src/http/error-handler.ts';
import { database } from '../support/server.ts';

it('limits every statement to 30 seconds', async () => {
  expect((await database.query('SHOW statement_timeout')).rows).toEqual([{ statement_timeout: '30s' }]);
});

it('reports a statement that timed out as 503', async () => {
  const error = await database
    .query('SET LOCAL statement_timeout = 1; SELECT pg_sleep(5)')
    .catch(convertToHttpError);

  expect(error).toMatchObject({ status: 503 });
});
