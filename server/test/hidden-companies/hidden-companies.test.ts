import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { publishJob } from '../support/jobs.ts';

async function hideTidewell() {
  const client = requestAs(await createAccount());
  await publishJob({ companyId: 'tidewell', company: 'Tidewell' });
  await client.put('/hidden-companies/tidewell').expect(204);
  return client;
}

it('lists a company once when it is hidden twice', async () => {
  const client = await hideTidewell();

  await client.put('/hidden-companies/tidewell').expect(204);

  expect((await client.get('/hidden-companies')).body.items).toMatchObject([{ companyName: 'Tidewell' }]);
});

it('removes a company from the list', async () => {
  const client = await hideTidewell();

  await client.delete('/hidden-companies/tidewell');

  expect((await client.get('/hidden-companies')).body.items).toEqual([]);
});

it('returns 404 for an unknown company', async () => {
  const response = await requestAs(await createAccount()).put('/hidden-companies/unknown');

  expect(response.status).toBe(404);
});
