import moment, { type MomentInput } from 'moment';

const REMINDER_HOUR = 9;

/** Returns 09:00 local time, in milliseconds, `dayOffset` calendar days after `date`. */
export function getReminderTime(date: MomentInput, dayOffset: number): number {
  return moment(date).add(dayOffset, 'days').hour(REMINDER_HOUR).startOf('hour').valueOf();
}
