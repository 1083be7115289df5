import type { ReactElement } from 'react';

import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useAppDispatch } from '../../store/hooks';
import { discardRecording } from '../../store/video-cv/recordingThunks';
import { BottomSheet, Button, Text } from '../ui';

/** While enabled, intercepts Close and Back to ask what should happen to the recording. */
export function LeaveRecordingSheet({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(isEnabled);

  return (
    <BottomSheet
      title="Leave without uploading?"
      isVisible={isConfirming}
      actions={
        <>
          <Button label="Keep for later" onPress={confirmLeave} />
          {/* The recorder closes once it has no recording to show. */}
          <Button
            label="Discard recording"
            variant="dangerSecondary"
            onPress={() => dispatch(discardRecording())}
          />
        </>
      }
      onClose={cancelLeave}
    >
      <Text color="textSecondary">
        Recruiters can’t see this recording yet. Keep it on this phone, and you can upload it from your
        profile.
      </Text>
    </BottomSheet>
  );
}
