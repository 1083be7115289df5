import { createSlice } from '@reduxjs/toolkit';

import type { Job } from '../services/api/types';
import { jobApi } from './api/jobEndpoints';
import { cacheDiscarded } from './cache/createCacheSlice';

const MAX_JOB_COUNT = 50;
/** A character takes at most 3 stored bytes, so the entry stays under 1 MB; Android allows about 2 MB. */
const MAX_JSON_LENGTH = 300_000;

interface RecentJobs {
  /** Most recently opened first. */
  jobs: Job[];
}

const initialState: RecentJobs = { jobs: [] };

function limitJobs(jobs: Job[]): Job[] {
  let jsonLength = 0;
  return jobs.slice(0, MAX_JOB_COUNT).filter((job) => {
    jsonLength += JSON.stringify(job).length;
    return jsonLength <= MAX_JSON_LENGTH;
  });
}

/** The job details that are readable offline. */
export const recentJobsSlice = createSlice({
  name: 'recentJobs',
  initialState,
  reducers: {},
  extraReducers(builder) {
    const { matchFulfilled, matchRejected } = jobApi.endpoints.getJob;
    builder
      .addCase(cacheDiscarded, () => initialState)
      .addMatcher(matchFulfilled, (state, { payload: job }) => {
        state.jobs = limitJobs([job, ...state.jobs.filter(({ id }) => id !== job.id)]);
      })
      .addMatcher(matchRejected, (state, { payload: error, meta }) => {
        if (error?.status === 404) state.jobs = state.jobs.filter(({ id }) => id !== meta.arg.originalArgs);
      });
  },
});

export function selectRecentJob(state: { recentJobs: RecentJobs }, jobId: string): Job | undefined {
  return state.recentJobs.jobs.find(({ id }) => id === jobId);
}
