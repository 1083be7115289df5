import type { ReactElement } from 'react';

import { useApplicationActions } from '../../hooks/useApplicationActions';
import type { JobSummary } from '../../services/api/types';
import { BottomSheet, Button, ButtonRow, Text } from '../ui';
import { JobPreview } from './JobPreview';

interface AppliedPromptSheetProps {
  job: JobSummary;
  isVisible: boolean;
  /** Called after "Yes, I applied". */
  onConfirm?: () => void;
  onClose: () => void;
}

export function AppliedPromptSheet({
  job,
  isVisible,
  onConfirm,
  onClose,
}: AppliedPromptSheetProps): ReactElement {
  const { markAsApplied } = useApplicationActions();

  function confirmApplication(): void {
    onClose();
    markAsApplied(job);
    onConfirm?.();
  }

  return (
    <BottomSheet
      title="Did you apply?"
      isVisible={isVisible}
      actions={
        <ButtonRow>
          <Button label="Not yet" variant="neutral" onPress={() => onClose()} />
          <Button label="Yes, I applied" onPress={confirmApplication} />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <JobPreview job={job} />
      <Text color="textSecondary">
        We’ll add it to Applications in Saved, so you can track what happens next. Only you can see it.
      </Text>
    </BottomSheet>
  );
}
