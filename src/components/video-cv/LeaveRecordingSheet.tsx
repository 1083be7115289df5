import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAppDispatch } from '../../store/hooks';
import { discardRecording } from '../../store/video-cv/recordingThunks';
import { BottomSheet, Button, Text } from '../ui';

/** While enabled, intercepts Close and Back to ask what should happen to the recording. */
export function LeaveRecordingSheet({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const closeSheet = (): void => setBlockedAction(undefined);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function handleKeep(): void {
    closeSheet();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <BottomSheet
      title="Leave without uploading?"
      isVisible={blockedAction !== undefined}
      actions={
        <>
          <Button label="Keep for later" onPress={handleKeep} />
          {/* The recorder closes once it has no recording to show. */}
          <Button
            label="Discard recording"
            variant="dangerSecondary"
            onPress={() => dispatch(discardRecording())}
          />
        </>
      }
      onClose={closeSheet}
    >
      <Text color="textSecondary">
        Recruiters can’t see this recording yet. Keep it on this phone, and you can upload it from your
        profile.
      </Text>
    </BottomSheet>
  );
}
