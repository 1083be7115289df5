import { encodePath } from '../../services/api/encodePath';
import type { Job, JobPage, JobSearch, JobSummary, ReportReason } from '../../services/api/types';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, getItems } from './lists';

export const jobApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listJobs: build.infiniteQuery<JobPage, JobSearch, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({ url: '/jobs', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Jobs'],
    }),
    getJob: build.query<Job, string>({
      query: (jobId) => ({ url: encodePath`/jobs/${jobId}` }),
    }),
    listSimilarJobs: build.query<JobSummary[], string>({
      query: (jobId) => ({ url: encodePath`/jobs/${jobId}/similar` }),
      transformResponse: getItems<JobSummary>,
      providesTags: ['Jobs'],
    }),
    reportJob: build.mutation<null, { jobId: string; reason: ReportReason }>({
      query: ({ jobId, reason }) => ({
        method: 'PUT',
        url: encodePath`/jobs/${jobId}/report`,
        data: { reason },
      }),
    }),
  }),
});

export const { useListJobsInfiniteQuery, useGetJobQuery, useListSimilarJobsQuery, useReportJobMutation } =
  jobApi;
