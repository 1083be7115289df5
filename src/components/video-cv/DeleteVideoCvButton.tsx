import { type ReactElement, useState } from 'react';

import { getErrorMessage, toApiError } from '../../services/api/apiError';
import { showToast } from '../../services/toast';
import { useDeleteVideoCvMutation } from '../../store/api/videoCvEndpoints';
import { Button, ConfirmDialog } from '../ui';

interface DeleteVideoCvButtonProps {
  videoCvId: string;
  onDeleted: () => void;
}

export function DeleteVideoCvButton({ videoCvId, onDeleted }: DeleteVideoCvButtonProps): ReactElement {
  const [deleteVideoCv, { isLoading }] = useDeleteVideoCvMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeDialog(): void {
    setIsDialogVisible(false);
    setErrorMessage(undefined);
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteVideoCv(videoCvId);
    // After a lost response, the retry finds the video already deleted.
    if (error && toApiError(error).code !== 'video_cv_not_found') {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    closeDialog();
    showToast('Video CV deleted');
    onDeleted();
  }

  return (
    <>
      <Button label="Delete" variant="dangerSecondary" onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        isSubmitting={isLoading}
        icon="trash"
        title="Delete your video CV?"
        message="Companies will no longer be able to watch it. This can’t be undone."
        confirmLabel="Delete video CV"
        errorMessage={errorMessage}
        onConfirm={() => void confirmDeletion()}
        onCancel={closeDialog}
      />
    </>
  );
}
