import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

const OFFLINE_TITLE = "You're offline";

interface ErrorStateProps {
  /** Names what failed to load. It is not shown when `isOffline` is set. */
  title?: string;
  message?: string;
  isOffline?: boolean;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** The full-screen state for a failed request when there is no content to retain. */
export function ErrorState({
  title = 'Something went wrong',
  message,
  isOffline = false,
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  const action = { label: 'Retry', isSubmitting: isRetrying, onPress: onRetry };
  useAnnouncement(isOffline ? OFFLINE_TITLE : title);

  return isOffline ? (
    <EmptyState
      icon="cloud-offline"
      secondaryIcon="wifi"
      title={OFFLINE_TITLE}
      message={message ?? 'Check your connection and try again.'}
      action={action}
    />
  ) : (
    <EmptyState
      icon="cloud"
      secondaryIcon="alert"
      tone="danger"
      title={title}
      message={message ?? 'Give it a moment, then try again.'}
      action={action}
    />
  );
}
