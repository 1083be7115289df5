import { useCallback } from 'react';

import { getErrorMessage } from '../services/api/apiError';
import { useDeleteAccountMutation } from '../store/api/accountEndpoints';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSessionStatus, selectSignedInUserId } from '../store/sessionSlice';
import { signOut } from '../store/sessionThunks';
import { queueDiscarded } from '../store/sync/syncQueueSlice';

export function useHasSessionExpired(): boolean {
  return useAppSelector(selectSessionStatus) === 'expired';
}

export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => void dispatch(signOut()), [dispatch]);
}

interface AccountDeletion {
  /** Signs out once the server has accepted the deletion. */
  deleteAccount: () => Promise<void>;
  isDeleting: boolean;
  errorMessage: string | null;
}

export function useAccountDeletion(): AccountDeletion {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectSignedInUserId);
  const [requestDeletion, { isLoading, error }] = useDeleteAccountMutation();

  async function deleteAccount(): Promise<void> {
    const result = await requestDeletion();
    if (result.error || userId === null) return;
    dispatch(queueDiscarded(userId));
    await dispatch(signOut());
  }

  return { deleteAccount, isDeleting: isLoading, errorMessage: error ? getErrorMessage(error) : null };
}
