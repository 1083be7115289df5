import type { VideoCv } from '../../services/api/types';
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
    deleteVideoCv: build.mutation<null, string>({
      query: (videoCvId) => ({ method: 'DELETE', url: `/video-cv/${videoCvId}` }),
      invalidatesTags: ['VideoCvs', 'Profile'],
    }),
  }),
});

export const { useListVideoCvsQuery, useGetVideoCvQuery, useDeleteVideoCvMutation } = videoCvApi;
