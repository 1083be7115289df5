import { describe, expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { publishJob } from '../support/jobs.ts';

describe('an empty body', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'of type %s is accepted where the body is optional',
    async (contentType) => {
      const job = await publishJob();

      const response = await requestAs(await createAccount())
        .put(`/favourites/${job.id}`)
        .type(contentType);

      expect(response.status).toBe(200);
    },
  );

  it('gets a 400 that names the body where it is required', async () => {
    const response = await requestAs(await createAccount()).put('/me/profile');

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('body') });
  });
});

it.each([
  ['q', '/jobs?q=a&q=b'],
  ['kind', '/jobs?kind=job&kind=internship'],
  ['lat', '/locations?lat=1&lat=2&lng=3'],
])('answers a repeated %s with a 400 that names it', async (parameterName, path) => {
  const response = await requestAs(await createAccount()).get(path);

  expect(response.body).toMatchObject({
    status: 400,
    detail: expect.stringContaining(`query/${parameterName}`),
  });
});

it('answers a path with an invalid percent-encoding with 400', async () => {
  const response = await requestAs(await createAccount()).get('/jobs/%E0%A4');

  expect(response.status).toBe(400);
});
