import type { Deck, FeedPage } from '../../services/api/types';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION } from './lists';

export const deckApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDeck: build.query<Deck, void>({
      query: () => ({ url: '/deck' }),
      providesTags: ['Deck'],
    }),
    listFeed: build.infiniteQuery<FeedPage, { nearMe: boolean }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({ url: '/feed', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Feed'],
    }),
  }),
});

export const { useGetDeckQuery, useListFeedInfiniteQuery } = deckApi;
