import { type ReactElement, useState } from 'react';

import { useAccountDeletion } from '../../hooks/useSession';
import { ConfirmDialog, MenuRow } from '../ui';

export function DeleteAccountRow(): ReactElement {
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  const [step, setStep] = useState<'closed' | 'confirming' | 'confirmed'>('closed');
  const hasFailed = step === 'confirmed' && errorMessage !== null;

  function confirmDeletion(): void {
    setStep('confirmed');
    void deleteAccount();
  }

  return (
    <>
      <MenuRow
        icon="trash-outline"
        tone="danger"
        label="Delete account"
        trailingIcon={null}
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={step !== 'closed'}
        isSubmitting={isDeleting}
        icon="trash-outline"
        title="Delete your account?"
        message="Your profile, video CV, saved jobs and applications will be deleted, and recruiters will lose access at once. You can’t undo this."
        errorMessage={hasFailed ? `We couldn’t delete your account. ${errorMessage}` : undefined}
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        onConfirm={confirmDeletion}
        onCancel={() => setStep('closed')}
      />
    </>
  );
}
