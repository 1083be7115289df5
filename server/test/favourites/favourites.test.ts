import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS, HOUR_MS } from '../../src/clock.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs, type SignedInUser } from '../support/client.ts';
import { getTimeAgo, START_TIME } from '../support/clock.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { clock, database } from '../support/server.ts';

async function createAccountWithFavourites(favouriteCount: number) {
  const account = await createAccount();
  const jobIds = (await publishJobs(favouriteCount)).map((job) => job.id);
  await database.query('INSERT INTO favourites SELECT $1, unnest($2::text[]), $3', [
    account.id,
    jobIds,
    START_TIME,
  ]);
  return { ...account, jobIds };
}

async function listFavourites(account: SignedInUser): Promise<Schemas['Favourite'][]> {
  return (await requestAs(account).get('/favourites').expect(200)).body.items;
}

describe('saving a favourite', () => {
  it('lists the job', async () => {
    const account = await createAccount();
    const job = await publishJob({ title: 'Risk Analyst' });

    await requestAs(account).put(`/favourites/${job.id}`).expect(200);

    expect(await listFavourites(account)).toMatchObject([{ jobId: job.id, job: { title: 'Risk Analyst' } }]);
  });

  it('keeps the first createdAt when repeated', async () => {
    const account = await createAccountWithFavourites(1);
    clock.advance(HOUR_MS);

    const response = await requestAs(account).put(`/favourites/${account.jobIds[0]}`);

    expect(response.body.createdAt).toBe(START_TIME);
  });

  it('orders the list by the createdAt that an undo sends', async () => {
    const account = await createAccountWithFavourites(1);
    const restoredJob = await publishJob();
    clock.advance(HOUR_MS);

    await requestAs(account)
      .put(`/favourites/${restoredJob.id}`)
      .send({ createdAt: getTimeAgo(DAY_MS) });

    expect(await listFavourites(account)).toMatchObject([
      { jobId: account.jobIds[0] },
      { jobId: restoredJob.id },
    ]);
  });

  it('replaces a createdAt in the future with the current time', async () => {
    const account = await createAccount();
    const job = await publishJob();

    const response = await requestAs(account)
      .put(`/favourites/${job.id}`)
      .send({ createdAt: '2030-01-01T00:00:00Z' });

    expect(response.body.createdAt).toBe(START_TIME);
  });

  it('returns 404 for an unknown job', async () => {
    const response = await requestAs(await createAccount()).put('/favourites/unknown');

    expect(response.status).toBe(404);
  });
});

describe('the limit of 500 favourites', () => {
  it('rejects another job with 409', async () => {
    const account = await createAccountWithFavourites(500);
    const job = await publishJob();

    const response = await requestAs(account).put(`/favourites/${job.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'favourite_limit_reached' });
  });

  it('accepts a job that is already saved', async () => {
    const account = await createAccountWithFavourites(500);

    const response = await requestAs(account).put(`/favourites/${account.jobIds[0]}`);

    expect(response.status).toBe(200);
  });

  it('holds under concurrent requests', async () => {
    const account = await createAccountWithFavourites(497);
    const jobs = await publishJobs(10);

    await Promise.all(jobs.map((job) => requestAs(account).put(`/favourites/${job.id}`)));

    expect(await listFavourites(account)).toHaveLength(500);
  });
});

describe('removing a favourite', () => {
  it('makes GET return 404', async () => {
    const account = await createAccountWithFavourites(1);
    const path = `/favourites/${account.jobIds[0]}`;

    await requestAs(account).delete(path);

    expect((await requestAs(account).get(path)).status).toBe(404);
  });

  it('succeeds when the job is not saved', async () => {
    const response = await requestAs(await createAccount()).delete('/favourites/unknown');

    expect(response.status).toBe(204);
  });
});

it('keeps a favourite as closed after its deadline', async () => {
  const account = await createAccount();
  const job = await publishJob({ deadline: '2027-01-11' });
  await requestAs(account).put(`/favourites/${job.id}`);

  clock.setNow('2027-01-12T00:00:00Z');

  expect(await listFavourites(account)).toMatchObject([{ job: { status: 'closed' } }]);
});
