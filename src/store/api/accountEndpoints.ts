import type { Account } from '../../services/api/types';
import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/me' }),
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
    resendConfirmationEmail: build.mutation<null, void>({
      query: () => ({ method: 'POST', url: '/me/confirmation-email' }),
    }),
    // A mutation, so that the export is neither cached nor refetched.
    exportAccount: build.mutation<Record<string, unknown>, void>({
      query: () => ({ url: '/me/export' }),
    }),
  }),
});

export const { useGetAccountQuery, useDeleteAccountMutation, useResendConfirmationEmailMutation } =
  accountApi;
