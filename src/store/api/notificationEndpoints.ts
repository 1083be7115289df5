import type { NotificationPreferences, PushTokenInput } from '../../services/api/types';
import { baseApi } from './baseApi';

export const notificationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    savePushToken: build.mutation<{ isDeliveryConfigured: boolean }, PushTokenInput>({
      query: (data) => ({ method: 'PUT', url: '/me/push-token', data }),
    }),
    deletePushToken: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/me/push-token' }),
    }),
    getNotificationPreferences: build.query<NotificationPreferences, void>({
      query: () => ({ url: '/me/notification-preferences' }),
    }),
    /** Shows the new preferences at once, and reverts them if the request fails. */
    saveNotificationPreferences: build.mutation<NotificationPreferences, NotificationPreferences>({
      query: (data) => ({ method: 'PUT', url: '/me/notification-preferences', data }),
      onQueryStarted(preferences, { dispatch, queryFulfilled }): void {
        const patch = dispatch(
          notificationApi.util.updateQueryData('getNotificationPreferences', undefined, () => preferences),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const { useGetNotificationPreferencesQuery, useSaveNotificationPreferencesMutation } = notificationApi;
