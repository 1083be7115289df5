import { formatCalendarDate, formatRelativeDate } from '../../src/utils/dateFormatting';

describe('formatRelativeDate', () => {
  // Local times in London, where the clocks went forward on 28 March.
  const now = Date.parse('2027-03-29T00:10');

  it.each([
    ['2027-03-30T09:00', 'today'],
    ['2027-03-29T00:00', 'today'],
    ['2027-03-28T23:55', 'yesterday'],
    ['2027-03-23T12:00', '6 days ago'],
    ['2027-03-22T12:00', '1 week ago'],
    ['2027-03-10T12:00', '2 weeks ago'],
    ['2027-01-20T12:00', '2 months ago'],
    ['2026-01-20T12:00', '1 year ago'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatRelativeDate(timestamp, now)).toBe(expected);
  });
});

describe('formatCalendarDate', () => {
  it('keeps the day of a date without a time', () => {
    expect(formatCalendarDate('2027-03-01')).toBe('1 Mar 2027');
  });
});
