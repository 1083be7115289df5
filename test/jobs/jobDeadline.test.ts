import {
  formatClosingTime,
  formatDeadline,
  isJobClosed,
  isJobClosingSoon,
} from '../../src/utils/jobDeadline';

// Its deadline is 1 March.
const aucklandJob = { status: 'open', closesAt: '2027-03-02T00:00:00+13:00' } as const;

function getAucklandTime(localTime: string) {
  return Date.parse(`${localTime}:00+13:00`);
}

describe('isJobClosed', () => {
  it.each([
    ['2027-03-01T23:59', false],
    ['2027-03-02T00:00', true],
  ])('at %s in the job’s time zone returns %s', (localTime, expected) => {
    expect(isJobClosed(aucklandJob, getAucklandTime(localTime))).toBe(expected);
  });

  it('returns true for a job that was closed before its deadline', () => {
    expect(isJobClosed({ ...aucklandJob, status: 'closed' }, getAucklandTime('2027-02-01T00:00'))).toBe(true);
  });

  it('returns false for an open job without a deadline', () => {
    expect(isJobClosed({ status: 'open', closesAt: null }, getAucklandTime('2099-01-01T00:00'))).toBe(false);
  });
});

describe('isJobClosingSoon', () => {
  it.each([
    ['2027-02-22T23:59', false],
    ['2027-02-23T00:00', true],
    ['2027-03-02T00:00', false],
  ])('at %s returns %s', (localTime, expected) => {
    expect(isJobClosingSoon(aucklandJob, getAucklandTime(localTime))).toBe(expected);
  });
});

describe('formatClosingTime', () => {
  it.each([
    ['2027-02-26T15:00', 'Closes in 3 days'],
    ['2027-02-28T23:59', 'Closes tomorrow'],
    ['2027-03-01T00:00', 'Closes today'],
  ])('at %s returns "%s"', (localTime, expected) => {
    expect(formatClosingTime(aucklandJob, getAucklandTime(localTime))).toBe(expected);
  });
});

describe('formatDeadline', () => {
  it('says when there is no deadline', () => {
    expect(formatDeadline(null)).toBe('No deadline given');
  });
});
