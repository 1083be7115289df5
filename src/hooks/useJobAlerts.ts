import { getErrorMessage, toApiError } from '../services/api/apiError';
import type { JobAlert, JobSearch } from '../services/api/types';
import { showToast } from '../services/toast';
import {
  jobAlertApi,
  useCreateJobAlertMutation,
  useDeleteJobAlertMutation,
  useListJobAlertsQuery,
} from '../store/api/jobAlertEndpoints';
import { useAppDispatch } from '../store/hooks';
import { foldSearchText } from '../utils/foldSearchText';
import { useRootNavigation } from './useRootNavigation';

/** The server's limit. */
export const MAX_JOB_ALERT_COUNT = 10;

interface JobAlertActions {
  isSubmitting: boolean;
  createAlert: (search: JobSearch) => Promise<void>;
  deleteAlert: (alert: JobAlert) => Promise<void>;
}

function getSearchKey({ q = '', location = '', postedWithin = 'any', ...filters }: JobSearch): string {
  const definedFilters = Object.entries(filters).filter(([, value]) => value !== undefined);
  return JSON.stringify([foldSearchText(q), foldSearchText(location), postedWithin, definedFilters.sort()]);
}

/** Returns the user's alert for `search`, if there is one. */
export function useJobAlert(search: JobSearch): JobAlert | undefined {
  const { data: alerts } = useListJobAlertsQuery();
  return alerts?.find((alert) => getSearchKey(alert.search) === getSearchKey(search));
}

/** Each action reports its outcome in a toast, and updates the cached list without waiting for its refetch. */
export function useJobAlertActions(): JobAlertActions {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [createJobAlert, creation] = useCreateJobAlertMutation();
  const [deleteJobAlert, deletion] = useDeleteJobAlertMutation();

  function updateCachedAlerts(getAlerts: (alerts: JobAlert[]) => JobAlert[]): void {
    dispatch(jobAlertApi.util.updateQueryData('listJobAlerts', undefined, getAlerts));
  }

  function showCreationError(error: unknown): void {
    if (toApiError(error).code === 'job_alert_limit_reached') {
      showToast(`You have ${MAX_JOB_ALERT_COUNT} alerts. Delete one to add another.`, {
        action: { label: 'Manage', onPress: () => navigation.navigate('JobAlerts') },
      });
    } else {
      showToast(`We couldn’t save the alert. ${getErrorMessage(error)}`);
    }
  }

  async function createAlert(search: JobSearch): Promise<void> {
    try {
      const alert = await createJobAlert(search).unwrap();
      updateCachedAlerts((alerts) => [alert, ...alerts.filter(({ id }) => id !== alert.id)]);
      showToast('Saved to Job alerts in your profile');
    } catch (error) {
      showCreationError(error);
    }
  }

  async function deleteAlert(alert: JobAlert): Promise<void> {
    try {
      await deleteJobAlert(alert.id).unwrap();
      updateCachedAlerts((alerts) => alerts.filter(({ id }) => id !== alert.id));
      showToast('Alert deleted', { action: { label: 'Undo', onPress: () => createAlert(alert.search) } });
    } catch (error) {
      showToast(`We couldn’t delete the alert. ${getErrorMessage(error)}`);
    }
  }

  return { isSubmitting: creation.isLoading || deletion.isLoading, createAlert, deleteAlert };
}
