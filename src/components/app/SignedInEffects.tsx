import { useAccount } from '../../hooks/useAccount';
import { useApplications } from '../../hooks/useApplications';
import { useDeadlineReminders } from '../../hooks/useDeadlineReminders';
import { useDeckAlerts } from '../../hooks/useDeckAlerts';
import { useFavourites } from '../../hooks/useFavourites';
import { useNotificationEvents } from '../../hooks/useNotificationEvents';
import { useNotificationPermissionSync } from '../../hooks/useNotificationPermission';
import { useProfile } from '../../hooks/useProfile';
import { useSavedInsights } from '../../hooks/useSavedInsights';
import { useTopics } from '../../hooks/useTopics';
import { useMarkAnnouncedUnlocksSeen } from '../../hooks/useUnlocks';

/** Work that belongs to no screen. It runs while the tabs exist, so its hooks can navigate. */
export function SignedInEffects(): null {
  // These subscriptions keep the offline copies current, whichever screens are open.
  useProfile();
  useAccount();
  useTopics();
  useFavourites();
  useSavedInsights();
  useApplications();

  useNotificationPermissionSync();
  useNotificationEvents();
  useMarkAnnouncedUnlocksSeen();
  useDeckAlerts();
  useDeadlineReminders();

  return null;
}
