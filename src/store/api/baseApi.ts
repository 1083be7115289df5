import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiRequest } from '../../services/api/apiClient';
import { type ApiError, toApiError } from '../../services/api/apiError';
import type { ThunkExtra } from '../thunkExtra';

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, { extra, signal }) => {
  try {
    return { data: await (extra as ThunkExtra).apiClient.sendRequest({ ...request, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

const TAG_TYPES = [
  'Applications',
  'Deck',
  'Favourites',
  'Feed',
  'HiddenCompanies',
  'JobAlerts',
  'Jobs',
  'Profile',
  'SavedInsights',
  'Unlocks',
  'VideoCvs',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

/** Each domain's file injects its endpoints, named after their OpenAPI operations. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: TAG_TYPES,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
