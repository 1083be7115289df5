import { formatCalendarDate } from './dateFormatting';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOSING_SOON_DURATION_MS = 7 * DAY_MS;

interface ClosingFields {
  status: 'open' | 'closed';
  closesAt: string | null;
}

function getRemainingMs({ closesAt }: ClosingFields, now: number): number {
  return closesAt === null ? Infinity : Date.parse(closesAt) - now;
}

/** A cached job's `status` can be out of date, so `closesAt` also decides. */
export function isJobClosed(job: ClosingFields, now: number): boolean {
  return job.status === 'closed' || getRemainingMs(job, now) <= 0;
}

/** True during an open job's last week. */
export function isJobClosingSoon(job: ClosingFields, now: number): boolean {
  return !isJobClosed(job, now) && getRemainingMs(job, now) <= CLOSING_SOON_DURATION_MS;
}

/** Returns "Closes in 3 days" for a job that is closing soon. Days are those of the job's time zone. */
export function formatClosingTime(job: ClosingFields, now: number): string {
  const dayCount = Math.ceil(getRemainingMs(job, now) / DAY_MS) - 1;

  if (dayCount === 0) return 'Closes today';
  if (dayCount === 1) return 'Closes tomorrow';
  return `Closes in ${dayCount} days`;
}

export function formatDeadline(deadline: string | null): string {
  return deadline === null ? 'No deadline given' : formatCalendarDate(deadline);
}
