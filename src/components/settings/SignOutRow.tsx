import { type ReactElement, useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSession';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedChanges } from '../../store/sync/selectors';
import { selectVideoUpload } from '../../store/video-cv/uploadSlice';
import { ConfirmDialog, MenuRow } from '../ui';

function formatSignOutMessage(unsentChangeCount: number, hasUnsentRecording: boolean): string {
  const warnings: string[] = [];
  if (unsentChangeCount > 0) {
    warnings.push(
      unsentChangeCount === 1
        ? '1 change hasn’t synced yet. We’ll send it when you next sign in on this phone.'
        : `${unsentChangeCount} changes haven’t synced yet. We’ll send them when you next sign in on this phone.`,
    );
  }
  if (hasUnsentRecording) warnings.push('Your new video CV hasn’t been uploaded, so it will be deleted.');
  return warnings.join('\n\n') || 'Your profile and saved jobs will be here when you come back.';
}

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const { data: account } = useAccount();
  const unsentChangeCount = useAppSelector((state) => selectQueuedChanges(state).length);
  const upload = useAppSelector(selectVideoUpload);
  const hasUnsentRecording = upload !== null && upload.state.status !== 'processing';
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label="Sign out"
        description={account?.email}
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={hasUnsentRecording}
        icon="log-out-outline"
        title="Sign out?"
        message={formatSignOutMessage(unsentChangeCount, hasUnsentRecording)}
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
