import type { JobAlert, JobSearch } from '../../services/api/types';
import { baseApi } from './baseApi';
import { getItems } from './lists';

export const jobAlertApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listJobAlerts: build.query<JobAlert[], void>({
      query: () => ({ url: '/job-alerts' }),
      transformResponse: getItems<JobAlert>,
      providesTags: ['JobAlerts'],
    }),
    createJobAlert: build.mutation<JobAlert, JobSearch>({
      query: (search) => ({ method: 'POST', url: '/job-alerts', data: { search } }),
      invalidatesTags: ['JobAlerts'],
    }),
    deleteJobAlert: build.mutation<null, string>({
      query: (alertId) => ({ method: 'DELETE', url: `/job-alerts/${alertId}` }),
      invalidatesTags: ['JobAlerts'],
    }),
    markJobAlertSeen: build.mutation<null, string>({
      query: (alertId) => ({ method: 'POST', url: `/job-alerts/${alertId}/seen` }),
      invalidatesTags: ['JobAlerts'],
    }),
  }),
});

export const {
  useListJobAlertsQuery,
  useCreateJobAlertMutation,
  useDeleteJobAlertMutation,
  useMarkJobAlertSeenMutation,
} = jobAlertApi;
