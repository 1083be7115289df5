import { getErrorMessage } from '../services/api/apiError';
import type { NotificationPreferences } from '../services/api/types';
import { showToast } from '../services/toast';
import {
  useGetNotificationPreferencesQuery,
  useSaveNotificationPreferencesMutation,
} from '../store/api/notificationEndpoints';
import type { QueryState } from './queryState';

interface PushPreferences {
  query: QueryState<NotificationPreferences>;
  /** False before they load and during a save, because each request replaces every preference. */
  canChange: boolean;
  changePreferences: (changes: Partial<NotificationPreferences>) => Promise<void>;
}

export function usePushPreferences(): PushPreferences {
  const query = useGetNotificationPreferencesQuery();
  const [savePreferences, { isLoading: isSaving }] = useSaveNotificationPreferencesMutation();

  async function changePreferences(changes: Partial<NotificationPreferences>): Promise<void> {
    if (!query.data) return;
    const { error } = await savePreferences({ ...query.data, ...changes });
    if (error) showToast(`We couldn’t change that alert. ${getErrorMessage(error)}`);
  }

  return { query, canChange: query.data !== undefined && !isSaving, changePreferences };
}
