import type { Application, Favourite, SavedInsight } from '../../services/api/types';
import { baseApi } from './baseApi';
import { getItems } from './lists';

/** Reads only: changes to these lists go through the sync queue. */
export const savedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFavourites: build.query<Favourite[], void>({
      query: () => ({ url: '/favourites' }),
      transformResponse: getItems<Favourite>,
      providesTags: ['Favourites'],
    }),
    listSavedInsights: build.query<SavedInsight[], void>({
      query: () => ({ url: '/saved-insights' }),
      transformResponse: getItems<SavedInsight>,
      providesTags: ['SavedInsights'],
    }),
    listApplications: build.query<Application[], void>({
      query: () => ({ url: '/applications' }),
      transformResponse: getItems<Application>,
      providesTags: ['Applications'],
    }),
  }),
});

export const { useListFavouritesQuery, useListSavedInsightsQuery, useListApplicationsQuery } = savedApi;
