import moment from 'moment';

function getSalutation(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  if (hour >= 12 && hour < 18) return 'Good afternoon';
  return 'Good evening';
}

/** Returns "Good morning, Amara" for the local hour of `now`. */
export function formatGreeting(displayName: string | undefined, now: number): string {
  const firstName = displayName?.trim().split(/\s+/)[0];
  return [getSalutation(moment(now).hour()), firstName].filter(Boolean).join(', ');
}
