import { isJobClosed } from './jobDeadline';
import { getReminderTime } from './reminderTime';

/** Most urgent first, which is their order within a message. */
const LEAD_TIMES = [
  { dayCount: 1, text: 'tomorrow' },
  { dayCount: 3, text: 'in 3 days' },
];
const MAX_LISTED_JOB_COUNT = 3;

interface RemindedJob {
  title: string;
  company: string;
  status: 'open' | 'closed';
  /** YYYY-MM-DD. */
  deadline: string | null;
  closesAt: string | null;
}

interface DueJob {
  name: string;
  leadTimeText: string;
}

interface DeadlineReminder {
  title: string;
  body: string;
  date: Date;
}

function formatMessage(dueJobs: DueJob[]): Omit<DeadlineReminder, 'date'> {
  const [{ name, leadTimeText }] = dueJobs;
  if (dueJobs.length === 1) return { title: `A saved job closes ${leadTimeText}`, body: name };

  const lines = dueJobs
    .slice(0, MAX_LISTED_JOB_COUNT)
    .map((job) => `${job.name} closes ${job.leadTimeText}.`);
  const unlistedCount = dueJobs.length - lines.length;
  if (unlistedCount > 0) lines.push(`See ${unlistedCount} more in Saved.`);
  return { title: `${dueJobs.length} saved jobs close soon`, body: lines.join('\n') };
}

/**
 * Returns the reminders after `now`, earliest first: at 09:00 local time, three days and one day before each
 * open job's deadline date. Jobs that are due on the same day share one reminder.
 */
export function buildDeadlineReminders(jobs: RemindedJob[], now: number): DeadlineReminder[] {
  const dueJobsByTime = new Map<number, DueJob[]>();
  const datedJobs = jobs.filter((job) => job.deadline !== null && !isJobClosed(job, now));

  for (const { dayCount, text } of LEAD_TIMES) {
    for (const { title, company, deadline } of datedJobs) {
      const time = getReminderTime(deadline, -dayCount);
      const dueJob = { name: `${title} at ${company}`, leadTimeText: text };
      if (time > now) dueJobsByTime.set(time, [...(dueJobsByTime.get(time) ?? []), dueJob]);
    }
  }

  return [...dueJobsByTime]
    .sort(([firstTime], [secondTime]) => firstTime - secondTime)
    .map(([time, dueJobs]) => ({ ...formatMessage(dueJobs), date: new Date(time) }));
}
