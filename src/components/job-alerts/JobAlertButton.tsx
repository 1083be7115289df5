import type { ReactElement } from 'react';

import { useJobAlert, useJobAlertActions } from '../../hooks/useJobAlerts';
import type { JobSearch } from '../../services/api/types';
import { TextLink } from '../ui';

/** Saves `search` as an alert, or deletes the alert that it already has. */
export function JobAlertButton({ search }: { search: JobSearch }): ReactElement {
  const alert = useJobAlert(search);
  const { isSubmitting, createAlert, deleteAlert } = useJobAlertActions();

  return (
    <TextLink
      size="small"
      label={alert ? 'Alert on' : 'Alert me'}
      icon={alert ? 'notifications' : 'notifications-outline'}
      color={alert ? 'success' : 'accent'}
      accessibilityHint={alert ? 'Deletes the alert for this search' : 'Saves this search as a job alert'}
      isSubmitting={isSubmitting}
      onPress={() => (alert ? deleteAlert(alert) : createAlert(search))}
    />
  );
}
