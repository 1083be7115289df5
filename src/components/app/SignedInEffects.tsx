import { useApplications } from '../../hooks/useApplications';
import { useDeadlineReminders } from '../../hooks/useDeadlineReminders';
import { useFavourites } from '../../hooks/useFavourites';
import { useProfile } from '../../hooks/useProfile';
import { useSavedInsights } from '../../hooks/useSavedInsights';
import { useAccount } from '../../hooks/useAccount';
import { useTopics } from '../../hooks/useTopics';

/** Work that belongs to no screen. It runs while the tabs exist, so its hooks can navigate. */
export function SignedInEffects(): null {
  // These subscriptions keep the offline copies current, whichever screens are open.
  useProfile();
  useAccount();
  useTopics();
  useFavourites();
  useSavedInsights();
  useApplications();

  useDeadlineReminders();

  return null;
}
