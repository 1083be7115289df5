import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectApplications, selectFavourites } from '../store/sync/selectors';
import { buildDeadlineReminders } from '../utils/deadlineReminders';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useSetting } from './useSetting';

const selectJobsAwaitingApplication = createSelector(
  [selectFavourites, selectApplications],
  (favourites, applications) => {
    const appliedJobIds = new Set(applications.map(({ jobId }) => jobId));
    return favourites
      .map(({ job }) => job)
      .filter((job) => job.deadline !== null && !appliedJobIds.has(job.id));
  },
);

/** Keeps the scheduled deadline reminders equal to the saved jobs that the user has not applied to. */
export function useDeadlineReminders(): void {
  const { reminderScheduler } = useServices();
  const permissionStatus = useNotificationPermission();
  const jobs = useAppSelector(selectJobsAwaitingApplication, shallowEqual);
  const [isEnabled] = useSetting('isDeadlineReminderEnabled');
  // now changes on each return to the app, which follows any change of time zone.
  const now = useNow();

  useEffect(() => {
    if (permissionStatus === null) return;
    const shouldRemind = isEnabled && permissionStatus === 'granted';
    void reminderScheduler.replaceReminders(
      'deadline',
      shouldRemind ? buildDeadlineReminders(jobs, now) : [],
    );
  }, [isEnabled, jobs, now, permissionStatus, reminderScheduler]);
}
