import type { UnlockPage } from '../../services/api/types';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION } from './lists';

export const unlockApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listUnlocks: build.infiniteQuery<UnlockPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/unlocks', params: { cursor: pageParam } }),
      providesTags: ['Unlocks'],
    }),
    markUnlocksSeen: build.mutation<null, string[]>({
      query: (unlockIds) => ({ method: 'POST', url: '/unlocks/seen', data: { unlockIds } }),
      invalidatesTags: (_result, error) => (error ? [] : ['Unlocks']),
    }),
  }),
});

export const { useListUnlocksInfiniteQuery, useMarkUnlocksSeenMutation } = unlockApi;
