import { createHash } from 'node:crypto';
import { DateTime } from 'luxon';
import type { Schemas } from '../api/types.ts';
import type { JobLocation } from '../locations/job-location.ts';
import { splitWords } from '../text/split-words.ts';

/** A date ends last in this zone, so a job with an unknown location never closes early. */
const FALLBACK_TIME_ZONE = 'UTC-12';

/** The columns of `jobs` that come from the back office's input. */
export interface JobRow {
  id: string;
  company_id: string;
  posted_at: string;
  deadline: string | null;
  closes_at: Date | null;
  is_withdrawn: boolean;
  duplicate_key: string;
  kind: Schemas['JobKind'];
  topics: string[];
  location_keys: string[];
  title: string;
  company_name: string;
  location: string;
  country: string | null;
  work_mode: Schemas['WorkMode'] | null;
  visa_sponsorship: boolean | null;
  salary: Schemas['Salary'];
  apply_url: string;
  description: string;
}

function getClosingTime(deadline: string, timeZone: string): Date {
  return DateTime.fromISO(deadline, { zone: timeZone }).plus({ days: 1 }).startOf('day').toJSDate();
}

function buildDuplicateKey({ companyId, title }: Schemas['JobInput'], jobLocation: JobLocation): string {
  const identity = JSON.stringify([companyId, splitWords(title), jobLocation.identity]);
  return createHash('sha256').update(identity).digest('hex').slice(0, 32);
}

function normaliseSalary(salary: Schemas['Salary'] | undefined): Schemas['Salary'] {
  if (!salary) return null;
  const { minimum = null, maximum = null, currency, period } = salary;
  return { minimum, maximum, currency: currency.toUpperCase(), period };
}

export function buildJobRow(job: Schemas['JobInput'], jobLocation: JobLocation): JobRow {
  return {
    id: job.id,
    company_id: job.companyId,
    posted_at: new Date(job.postedAt).toISOString(),
    deadline: job.deadline ?? null,
    closes_at: job.deadline ? getClosingTime(job.deadline, jobLocation.timeZone ?? FALLBACK_TIME_ZONE) : null,
    is_withdrawn: job.status === 'closed',
    duplicate_key: buildDuplicateKey(job, jobLocation),
    kind: job.kind,
    topics: [...new Set(job.topics)],
    location_keys: jobLocation.keys,
    title: job.title.trim(),
    company_name: job.company.trim(),
    location: job.location.trim(),
    country: jobLocation.countryCode,
    work_mode: job.workMode ?? (jobLocation.isRemote ? 'remote' : null),
    visa_sponsorship: job.visaSponsorship ?? null,
    salary: normaliseSalary(job.salary),
    apply_url: job.applyUrl,
    description: job.description,
  };
}
