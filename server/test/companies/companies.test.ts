import { expect, it } from 'vitest';
import { fetchJob, getAsUser, putJobs } from '../jobs/requests.ts';
import { requestAsBackOffice } from '../support/client.ts';
import { buildJob, publishJob } from '../support/jobs.ts';

const COMPANY = {
  id: 'northbank',
  name: 'Northbank Group',
  logoUrl: 'https://example.com/logo.png',
  coverImageUrl: 'https://example.com/cover.png',
  description: 'A retail bank.',
};

function putCompanies(items: unknown[]) {
  return requestAsBackOffice().put('/back-office/companies').send({ items });
}

async function fetchCompany(companyId: string) {
  return (await getAsUser(`/companies/${companyId}`)).body;
}

it("creates a company from a job's unknown companyId", async () => {
  await publishJob({ companyId: 'fernhill', company: 'Fernhill' });

  expect(await fetchCompany('fernhill')).toEqual({
    id: 'fernhill',
    name: 'Fernhill',
    logoUrl: null,
    coverImageUrl: null,
    description: null,
  });
});

it('replaces a company that a job created', async () => {
  await publishJob({ companyId: COMPANY.id });
  await putCompanies([COMPANY]);

  expect(await fetchCompany(COMPANY.id)).toEqual(COMPANY);
});

it('keeps a published company unchanged when its jobs are published', async () => {
  await putCompanies([COMPANY]);
  await publishJob({ companyId: COMPANY.id, company: 'Northbank UK' });

  expect(await fetchCompany(COMPANY.id)).toEqual(COMPANY);
});

it("adds the company's images to its existing jobs", async () => {
  const job = await publishJob({ companyId: COMPANY.id });
  await putCompanies([COMPANY]);

  expect(await fetchJob(job.id)).toMatchObject({
    companyLogoUrl: COMPANY.logoUrl,
    companyCoverImageUrl: COMPANY.coverImageUrl,
  });
});

it('rejects a batch that repeats an ID', async () => {
  const response = await putCompanies([COMPANY, COMPANY]);

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('items/1/id') });
});

it('accepts concurrent job and company batches that name the same companies in opposite orders', async () => {
  const companies = Array.from({ length: 200 }, (_, index) => ({ id: `company-${index}`, name: 'Company' }));

  const responses = await Promise.all([
    putJobs(companies.map((company) => buildJob({ companyId: company.id }))),
    putCompanies(companies.toReversed()),
    putCompanies(companies),
  ]);

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
});

it('returns 404 for an unknown company', async () => {
  expect(await fetchCompany('unknown')).toMatchObject({ status: 404, code: 'company_not_found' });
});
