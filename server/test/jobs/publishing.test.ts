import { describe, expect, it } from 'vitest';
import { buildJob, publishJob } from '../support/jobs.ts';
import { fetchJob, fetchPage, getAsUser, putJobs, searchIds } from './requests.ts';

describe('PUT /back-office/jobs', () => {
  it('stores every field as written', async () => {
    const job = buildJob({
      id: 'feed/2027 #1',
      title: '<New Graduate> R&D Analyst 🇺🇸',
      location: 'Karachi',
      country: 'PK',
      description: 'First line\n\n**Second** line',
      deadline: '2027-03-01',
      status: 'open',
      salary: { minimum: 80_000, maximum: null, currency: 'PKR', period: 'month' },
      workMode: 'hybrid',
      visaSponsorship: false,
    });

    await putJobs([job]).expect(200, { itemCount: 1 });

    expect(await fetchJob(job.id)).toMatchObject(job);
  });

  it('replaces the searchable text of a republished job', async () => {
    const job = await publishJob({ title: 'Tax Graduate' });
    await publishJob({ ...job, title: 'Audit Graduate' });

    expect([await searchIds({ q: 'tax' }), await searchIds({ q: 'audit' })]).toEqual([[], [job.id]]);
  });

  it('keeps a job searchable when it is republished unchanged', async () => {
    const job = await publishJob();
    await publishJob(job);

    expect(await searchIds({ q: 'analyst' })).toEqual([job.id]);
  });

  it('accepts an empty batch', async () => {
    expect((await putJobs([])).body).toEqual({ itemCount: 0 });
  });

  it.each([
    ['one word', 'é'.repeat(50_000)],
    [
      'distinct CJK bigrams',
      Array.from({ length: 50_000 }, (_, index) =>
        String.fromCodePoint(0x4e00 + (((index * index) % 50_021) % 20_000)),
      ).join(''),
    ],
  ])('accepts a description of 50,000 characters that is %s', async (_name, description) => {
    expect((await putJobs([buildJob({ description })])).status).toBe(200);
  });

  it.each([
    ['id', { id: 'first' }],
    ['title', { title: 'a'.repeat(301) }],
    ['topics', { topics: ['unknown'] }],
    ['applyUrl', { applyUrl: 'ftp://example.com/apply' }],
    ['deadline', { deadline: '2027-02-30' }],
    ['salary', { salary: { currency: 'GBP', period: 'year' } }],
    ['salary', { salary: { minimum: 2, maximum: 1, currency: 'GBP', period: 'year' } }],
  ])('names the index of an item with an invalid %s', async (fieldName, fields) => {
    const response = await putJobs([buildJob({ id: 'first' }), { ...buildJob(), ...fields }]);

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(`items/1/${fieldName}`),
    });
  });

  it('stores nothing from a rejected batch', async () => {
    await putJobs([buildJob(), buildJob({ topics: ['unknown'] })]).expect(400);

    expect(await searchIds()).toEqual([]);
  });

  it('accepts concurrent batches that contain the same jobs in opposite orders', async () => {
    const jobs = Array.from({ length: 100 }, (_, index) => buildJob({ companyId: `company-${index}` }));

    const responses = await Promise.all([jobs, jobs.toReversed(), jobs, jobs.toReversed()].map(putJobs));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
  });
});

describe('reading a job', () => {
  it('returns null for facts that were not stated', async () => {
    const job = await publishJob({ location: '' });

    expect(await fetchJob(job.id)).toMatchObject({
      country: null,
      salary: null,
      workMode: null,
      visaSponsorship: null,
    });
  });

  it('omits the description from list items', async () => {
    await publishJob();

    expect((await fetchPage()).items[0]).not.toHaveProperty('description');
  });

  it('returns 404 for an unknown ID', async () => {
    expect((await getAsUser('/jobs/unknown')).body).toMatchObject({ status: 404, code: 'job_not_found' });
  });
});
