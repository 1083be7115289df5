import { useGetNotificationPreferencesQuery } from '../store/api/notificationEndpoints';
import { useListUnlocksInfiniteQuery } from '../store/api/unlockEndpoints';
import { useAppSelector } from '../store/hooks';
import { selectCanReceivePush } from '../store/notifications/notificationsSlice';

type UnlockAlertChannel = 'push' | 'badge';

/** Returns how the user learns of an unlock, or undefined until that is known. */
export function useUnlockAlertChannel(): UnlockAlertChannel | undefined {
  const canReceivePush = useAppSelector(selectCanReceivePush);
  const { isEnabled } = useGetNotificationPreferencesQuery(undefined, {
    skip: !canReceivePush,
    selectFromResult: ({ data, error }) => ({
      isEnabled: data?.isUnlockAlertEnabled ?? (error ? false : undefined),
    }),
  });

  if (canReceivePush === false || isEnabled === false) return 'badge';
  return canReceivePush && isEnabled ? 'push' : undefined;
}

/** Returns the number on the Profile tab: the unseen count, unless push messages announce unlocks. */
export function useUnlockBadgeCount(): number {
  const channel = useUnlockAlertChannel();
  const { unseenCount } = useListUnlocksInfiniteQuery(undefined, {
    selectFromResult: ({ data }) => ({ unseenCount: data?.pages[0].unseenCount ?? 0 }),
  });
  return channel === 'badge' ? unseenCount : 0;
}
