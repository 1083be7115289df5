import type { LocationSearch, LocationSuggestion } from '../../services/api/types';
import { baseApi } from './baseApi';
import { getItems } from './lists';

const locationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listLocations: build.query<LocationSuggestion[], LocationSearch>({
      query: (params) => ({ url: '/locations', params }),
      transformResponse: getItems<LocationSuggestion>,
    }),
  }),
});

export const { useListLocationsQuery, useLazyListLocationsQuery } = locationApi;
