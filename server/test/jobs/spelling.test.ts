import { expect, it } from 'vitest';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { fetchPage } from './requests.ts';

it.each([
  ['enginer', 'engineer'],
  ['Sofware  Enginere', 'software engineer'],
  ['sofware engi', 'software engi'],
  ['software jobs in london', 'software london'],
  ['lodnon', 'london'],
  ['C++ enginer', 'c++ engineer'],
])('finds nothing for %j and suggests %j', async (q, suggestion) => {
  await publishJob({ title: 'C++ Software Engineer' });

  expect(await fetchPage({ q })).toEqual({ items: [], nextCursor: null, suggestion });
});

it('prefers the more frequent of two corrections', async () => {
  await publishJobs([{ title: 'Trades Assistant' }, { title: 'Energy Trader' }, { title: 'Bond Trader' }]);

  expect((await fetchPage({ q: 'tradex' })).suggestion).toBe('trader');
});

it('corrects a typo that also occurs in a job outside the filters', async () => {
  await publishJobs(25);
  await publishJob({ title: 'Analist', kind: 'internship' });

  expect((await fetchPage({ q: 'analist', kind: 'job' })).suggestion).toBe('analyst');
});

it('makes no suggestion that has no results under the same filters', async () => {
  await publishJob({ title: 'Software Engineer', kind: 'job' });

  expect((await fetchPage({ q: 'enginer', kind: 'internship' })).suggestion).toBeNull();
});

it('makes no suggestion that changes two letters of a short word', async () => {
  await publishJob({ company: 'Nuro' });

  expect((await fetchPage({ q: 'nurse' })).suggestion).toBeNull();
});

it('makes no suggestion when the query has results', async () => {
  await publishJobs([{ title: 'Trader' }, { title: 'Trainer' }]);

  expect((await fetchPage({ q: 'trader' })).suggestion).toBeNull();
});
