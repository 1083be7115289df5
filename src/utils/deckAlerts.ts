import { getReminderTime } from './reminderTime';

// Each launch renews the schedule, so alerts stop two weeks after the app was last opened.
const SCHEDULED_DAY_COUNT = 14;

interface DeckAlert {
  title: string;
  body: string;
  date: Date;
}

/** Returns one alert for each coming 09:00 local time, except today's when its deck is finished. */
export function buildDeckAlerts(now: number, isTodayFinished: boolean): DeckAlert[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) => getReminderTime(now, dayOffset))
    .slice(isTodayFinished ? 1 : 0)
    .filter((time) => time > now)
    .map((time) => ({
      title: 'Your daily deck is ready',
      body: 'Today’s jobs and advice, picked for you.',
      date: new Date(time),
    }));
}
