import { encodePath } from '../../services/api/encodePath';
import type { Company, HiddenCompany } from '../../services/api/types';
import { baseApi, type TagType } from './baseApi';
import { getItems } from './lists';

const HIDDEN_COMPANY_TAGS: TagType[] = ['HiddenCompanies', 'Deck', 'Feed', 'Jobs', 'JobAlerts'];

export const companyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCompany: build.query<Company, string>({
      query: (companyId) => ({ url: encodePath`/companies/${companyId}` }),
    }),
    listHiddenCompanies: build.query<HiddenCompany[], void>({
      query: () => ({ url: '/hidden-companies' }),
      transformResponse: getItems<HiddenCompany>,
      providesTags: ['HiddenCompanies'],
    }),
    hideCompany: build.mutation<null, string>({
      query: (companyId) => ({ method: 'PUT', url: encodePath`/hidden-companies/${companyId}` }),
      invalidatesTags: HIDDEN_COMPANY_TAGS,
    }),
    unhideCompany: build.mutation<null, string>({
      query: (companyId) => ({ method: 'DELETE', url: encodePath`/hidden-companies/${companyId}` }),
      invalidatesTags: HIDDEN_COMPANY_TAGS,
    }),
  }),
});

export const {
  useGetCompanyQuery,
  useListHiddenCompaniesQuery,
  useHideCompanyMutation,
  useUnhideCompanyMutation,
} = companyApi;
