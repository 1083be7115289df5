import { DateTime } from 'luxon';

export function getLocalTime(now: Date, timeZone: string): DateTime {
  return DateTime.fromJSDate(now, { zone: timeZone });
}

export function getLocalDate(now: Date, timeZone: string): string {
  const date = getLocalTime(now, timeZone).toISODate();
  if (date === null) throw new Error(`timeZone "${timeZone}" is not an IANA time zone`);
  return date;
}
