import type { VideoCv, VideoCvInput } from '../../services/api/types';
import { baseApi } from './baseApi';
import { getItems } from './lists';

export const videoCvApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listVideoCvs: build.query<VideoCv[], void>({
      query: () => ({ url: '/video-cv' }),
      transformResponse: getItems<VideoCv>,
      providesTags: ['VideoCvs'],
    }),
    getVideoCv: build.query<VideoCv, string>({
      query: (videoCvId) => ({ url: `/video-cv/${videoCvId}` }),
      // The offset changes and the playback URL expires, so a response is never reused.
      keepUnusedDataFor: 0,
    }),
    createVideoCv: build.mutation<{ id: string; uploadUrl: string }, VideoCvInput>({
      query: (data) => ({ method: 'POST', url: '/video-cv', data }),
    }),
    completeVideoCv: build.mutation<VideoCv, string>({
      query: (videoCvId) => ({ method: 'POST', url: `/video-cv/${videoCvId}/complete` }),
      invalidatesTags: ['VideoCvs'],
    }),
    deleteVideoCv: build.mutation<null, string>({
      query: (videoCvId) => ({ method: 'DELETE', url: `/video-cv/${videoCvId}` }),
      invalidatesTags: ['VideoCvs', 'Profile'],
    }),
  }),
});

export const { useListVideoCvsQuery, useGetVideoCvQuery, useDeleteVideoCvMutation } = videoCvApi;
