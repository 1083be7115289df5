import type { Job } from '../../src/services/api/types';
import { jobApi } from '../../src/store/api/jobEndpoints';
import { buildJob, readStoredEntries, writeStoredSlice } from '../support';
import { launchStore, stopStore } from '../support/launchStore';

const MEBIBYTE = 1024 * 1024;

function fetchJob(job: Job) {
  return jobApi.endpoints.getJob.initiate(job.id, { forceRefetch: true });
}

async function launchWithOpenedJobs(jobs: Job[]) {
  const store = await launchStore({ jobs });
  for (const job of jobs) await store.runThunk(fetchJob(job));
  return store;
}

test('only the 50 most recently opened jobs are kept', async () => {
  const jobs = Array.from({ length: 52 }, () => buildJob());

  const { getState } = await launchWithOpenedJobs(jobs);

  expect(getState().recentJobs.jobs).toEqual(jobs.slice(2).reverse());
});

test('reopening a job moves it to the front', async () => {
  const [firstJob, secondJob] = [buildJob(), buildJob()];

  const { getState } = await launchWithOpenedJobs([firstJob, secondJob, firstJob]);

  expect(getState().recentJobs.jobs).toEqual([firstJob, secondJob]);
});

test.each(['実', '"'])('the longest descriptions of %s are stored in under 1 MiB', async (character) => {
  await launchWithOpenedJobs(
    Array.from({ length: 10 }, () => buildJob({ description: character.repeat(50_000) })),
  );
  await stopStore();

  const entrySize = Buffer.byteLength((await readStoredEntries())['persist:recentJobs']);

  expect(entrySize).toBeGreaterThan(150_000);
  expect(entrySize).toBeLessThan(MEBIBYTE);
});

test('a job that the server no longer has is deleted', async () => {
  const job = buildJob();
  const { api, getState, runThunk } = await launchWithOpenedJobs([job]);
  api.data.jobs = [];

  await runThunk(fetchJob(job));

  expect(getState().recentJobs.jobs).toEqual([]);
});

test('another account does not see the jobs', async () => {
  const { getState, signIn } = await launchWithOpenedJobs([buildJob()]);

  await signIn('user-ben');

  expect(getState().recentJobs.jobs).toEqual([]);
});

test('jobs in storage version 1 are restored', async () => {
  const job = buildJob();
  await writeStoredSlice('recentJobs', { jobs: [job] }, 1);

  const { getState } = await launchStore();

  expect(getState().recentJobs.jobs).toEqual([job]);
});
