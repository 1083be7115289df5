import { DateTime } from 'luxon';
import type { Schemas } from '../api/types.ts';
import { API_LIMITS } from '../api/limits.generated.ts';

const MESSAGE_HOUR = 9;

export const MAX_NEW_JOB_COUNT = API_LIMITS.JobAlert.newJobCount.maximum;

export type AlertMatch = Pick<Schemas['JobAlert'], 'search' | 'newJobCount'>;

/** Returns the local date of the most recent 09:00 in `timeZone`. */
export function getMessageDate(now: Date, timeZone: string): string {
  const localTime = DateTime.fromJSDate(now, { zone: timeZone });
  return localTime.minus({ days: localTime.hour < MESSAGE_HOUR ? 1 : 0 }).toFormat('yyyy-MM-dd');
}

export function buildDailyMessage(matches: AlertMatch[]): { title: string; body: string } {
  if (matches.length > 1) {
    return { title: 'New jobs for you', body: `${matches.length} of your job alerts have new matches.` };
  }
  const [{ search, newJobCount }] = matches;
  const countText = newJobCount === MAX_NEW_JOB_COUNT ? `${newJobCount}+` : String(newJobCount);
  const subject = search.q ? `“${search.q}”` : 'your job alert';
  return {
    title: newJobCount === 1 ? '1 new job' : `${countText} new jobs`,
    body: search.location ? `New for ${subject} in ${search.location}.` : `New for ${subject}.`,
  };
}
