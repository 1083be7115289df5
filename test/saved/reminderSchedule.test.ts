import type { JobSummary } from '../../src/services/api/types';
import { buildDeadlineReminders } from '../../src/utils/deadlineReminders';
import { buildJobSummary } from '../support/builders';
import { setProcessTimeZone } from '../support/processTimeZone';

const NOW = Date.parse('2027-01-10T12:00:00Z');

function getReminderTimes(overrides: Partial<JobSummary>, now = NOW) {
  return buildDeadlineReminders([buildJobSummary(overrides)], now).map(({ date }) =>
    date.toISOString().slice(0, 16),
  );
}

test.each([
  ['Europe/London', ['2027-02-26T09:00', '2027-02-28T09:00']],
  ['America/Los_Angeles', ['2027-02-26T17:00', '2027-02-28T17:00']],
  ['Asia/Kathmandu', ['2027-02-26T03:15', '2027-02-28T03:15']],
  ['Pacific/Auckland', ['2027-02-25T20:00', '2027-02-27T20:00']],
])(
  'in %s, reminders are at 09:00 three days and one day before the deadline',
  (timeZone, expectedUtcTimes) => {
    setProcessTimeZone(timeZone);

    expect(getReminderTimes({ deadline: '2027-03-01' })).toEqual(expectedUtcTimes);
  },
);

test.each([
  ['Europe/London', '2027-03-29', ['2027-03-26T09:00', '2027-03-28T08:00']],
  ['America/New_York', '2027-11-08', ['2027-11-05T13:00', '2027-11-07T14:00']],
])(
  'in %s, reminders stay at 09:00 across the daylight-saving change before %s',
  (timeZone, deadline, expectedUtcTimes) => {
    setProcessTimeZone(timeZone);

    expect(getReminderTimes({ deadline })).toEqual(expectedUtcTimes);
  },
);

test('a reminder whose time has come is not scheduled again', () => {
  expect(getReminderTimes({ deadline: '2027-01-13' }, Date.parse('2027-01-10T09:00:00Z'))).toEqual([
    '2027-01-12T09:00',
  ]);
});

test('a job without a deadline has no reminder', () => {
  expect(getReminderTimes({ deadline: null })).toEqual([]);
});

test('a job that closed before its deadline has no reminder', () => {
  expect(getReminderTimes({ deadline: '2027-03-01', status: 'closed' })).toEqual([]);
});

test('a reminder for one job names it', () => {
  expect(buildDeadlineReminders([buildJobSummary({ deadline: '2027-03-01' })], NOW)).toMatchObject([
    { title: 'A saved job closes in 3 days', body: 'Graduate Analyst at Halden Capital' },
    { title: 'A saved job closes tomorrow', body: 'Graduate Analyst at Halden Capital' },
  ]);
});

test('jobs that are due on one day share a message, most urgent first', () => {
  const jobs = [
    buildJobSummary({ title: 'Auditor', deadline: '2027-01-22' }),
    buildJobSummary({ title: 'Trader', deadline: '2027-01-20' }),
  ];

  const reminders = buildDeadlineReminders(jobs, NOW);

  expect(reminders.map(({ date }) => date.getDate())).toEqual([17, 19, 21]);
  expect(reminders[1]).toMatchObject({
    title: '2 saved jobs close soon',
    body: 'Trader at Halden Capital closes tomorrow.\nAuditor at Halden Capital closes in 3 days.',
  });
});

test('a message lists three jobs and counts the others', () => {
  const jobs = Array.from({ length: 500 }, () => buildJobSummary({ deadline: '2027-03-01' }));

  const [{ body }] = buildDeadlineReminders(jobs, NOW);

  expect(body.split('\n').slice(3)).toEqual(['See 497 more in Saved.']);
});
