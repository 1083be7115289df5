import moment from 'moment';

function formatAge(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'} ago`;
}

/** Returns "13 Jan 2027". A timestamp gives its local date; YYYY-MM-DD gives the same date in every time zone. */
export function formatCalendarDate(date: string): string {
  return moment(date).format('D MMM YYYY');
}

/** Returns "today", "yesterday", "3 days ago" or "2 weeks ago", counting local calendar days. */
export function formatRelativeDate(timestamp: string, now: number = Date.now()): string {
  const dayCount = moment(now).endOf('day').diff(moment(timestamp).endOf('day'), 'days');

  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 7) return formatAge(dayCount, 'day');
  if (dayCount < 30) return formatAge(Math.floor(dayCount / 7), 'week');
  if (dayCount < 365) return formatAge(Math.floor(dayCount / 30), 'month');
  return formatAge(Math.floor(dayCount / 365), 'year');
}
