import { expect, it } from 'vitest';
import { createAccount } from '../support/accounts.ts';
import { requestAs, requestAsBackOffice } from '../support/client.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';

async function listReports(cursor = '') {
  return (await requestAsBackOffice().get('/back-office/job-reports').query({ cursor }).expect(200)).body;
}

it('keeps one report per user and job, with the latest reason', async () => {
  const client = requestAs(await createAccount());
  const job = await publishJob();

  await client.put(`/jobs/${job.id}/report`).send({ reason: 'closed' });
  await client.put(`/jobs/${job.id}/report`).send({ reason: 'scam' });

  expect((await listReports()).items).toMatchObject([{ jobId: job.id, reason: 'scam' }]);
});

it('does not identify the reporter to the back office', async () => {
  const account = await createAccount();
  const job = await publishJob();

  await requestAs(account).put(`/jobs/${job.id}/report`).send({ reason: 'scam' }).expect(204);

  expect(JSON.stringify(await listReports())).not.toContain(account.id);
});

it('pages through reports that share a timestamp', async () => {
  const client = requestAs(await createAccount());
  for (const job of await publishJobs(21))
    await client.put(`/jobs/${job.id}/report`).send({ reason: 'closed' });

  const firstPage = await listReports();
  const secondPage = await listReports(firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...secondPage.items].map((report) => report.jobId)).size).toBe(21);
});
