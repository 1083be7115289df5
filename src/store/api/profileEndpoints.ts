import type { Profile, ProfileInput, Topic } from '../../services/api/types';
import { getDeviceTimeZone } from '../../services/timeZone';
import { baseApi } from './baseApi';
import { getItems } from './lists';

export const profileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to null before onboarding. */
    getProfile: build.query<Profile | null, void>({
      async queryFn(_argument, _api, _options, sendQuery) {
        const { data, error } = await sendQuery({ url: '/me/profile' });
        if (error?.code === 'profile_not_found') return { data: null };
        return error ? { error } : { data: data as Profile };
      },
      providesTags: ['Profile'],
    }),
    saveProfile: build.mutation<Profile, ProfileInput>({
      query: (profile) => ({
        method: 'PUT',
        url: '/me/profile',
        data: { ...profile, timeZone: getDeviceTimeZone() },
      }),
      invalidatesTags: ['Deck', 'Feed'],
    }),
    saveVisibility: build.mutation<Profile, { isVisibleToRecruiters: boolean }>({
      query: (data) => ({ method: 'PUT', url: '/me/visibility', data }),
    }),
    saveTimeZone: build.mutation<null, { timeZone: string }>({
      query: (data) => ({ method: 'PUT', url: '/me/time-zone', data }),
      invalidatesTags: (_result, error) => (error ? [] : ['Deck']),
    }),
    listTopics: build.query<Topic[], void>({
      query: () => ({ url: '/topics' }),
      transformResponse: getItems<Topic>,
    }),
  }),
});

export const { useGetProfileQuery, useSaveProfileMutation, useSaveVisibilityMutation, useListTopicsQuery } =
  profileApi;
