import { useServices } from '../context/ServicesContext';
import type { Application, JobSummary } from '../services/api/types';
import { showToast } from '../services/toast';
import { useAppDispatch } from '../store/hooks';
import { deleteApplication, saveApplication } from '../store/sync/syncThunks';
import { useRootNavigation } from './useRootNavigation';

interface ApplicationActions {
  markAsApplied: (job: JobSummary) => void;
  /** Offers Undo, which restores the note and the date of each stage. */
  removeApplication: (application: Application) => void;
}

export function useApplicationActions(): ApplicationActions {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { haptics } = useServices();

  function openApplications(): void {
    navigation.popTo('Tabs', { screen: 'Saved', params: { segment: 'applications' } });
  }

  function markAsApplied(job: JobSummary): void {
    const isSaved = dispatch(saveApplication(job, { stage: 'applied' }));
    if (!isSaved) return;
    haptics.playSuccess();
    showToast('Added to Applications', { action: { label: 'View', onPress: openApplications } });
  }

  function restoreApplication({ job, stage, note, stageChanges, updatedAt }: Application): void {
    for (const stageChange of stageChanges) dispatch(saveApplication(job, stageChange));
    dispatch(saveApplication(job, { stage, note, changedAt: updatedAt }));
  }

  function removeApplication(application: Application): void {
    dispatch(deleteApplication(application.jobId));
    showToast('Application removed', {
      action: { label: 'Undo', onPress: () => restoreApplication(application) },
    });
  }

  return { markAsApplied, removeApplication };
}
