import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApplicationActions } from '../../hooks/useApplicationActions';
import type { Application, ApplicationStage } from '../../services/api/types';
import { showToast } from '../../services/toast';
import { useAppDispatch } from '../../store/hooks';
import { saveApplication } from '../../store/sync/syncThunks';
import { APPLICATION_STAGES } from '../jobs/applicationStages';
import { BottomSheet, TextLink } from '../ui';
import { JobPreview } from './JobPreview';
import { StagePicker } from './StagePicker';

interface StageSheetProps {
  application: Application;
  isVisible: boolean;
  onClose: () => void;
}

export function StageSheet({ application, isVisible, onClose }: StageSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { removeApplication } = useApplicationActions();

  function changeStage(stage: ApplicationStage): void {
    onClose();
    if (stage === application.stage) return;
    dispatch(saveApplication(application.job, { stage }));
    showToast(`Moved to ${APPLICATION_STAGES[stage].label}`);
  }

  function closeAndRemove(): void {
    onClose();
    removeApplication(application);
  }

  return (
    <BottomSheet title="How’s it going?" isVisible={isVisible} onClose={onClose}>
      <JobPreview job={application.job} />
      <StagePicker value={application.stage} onChange={changeStage} />
      <TextLink
        label="Remove application"
        icon="trash-outline"
        color="danger"
        style={styles.removeLink}
        onPress={closeAndRemove}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  removeLink: { alignSelf: 'center' },
});
