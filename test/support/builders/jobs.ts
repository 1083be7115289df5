import type {
  Company,
  HiddenCompany,
  Job,
  JobAlert,
  JobItem,
  JobSummary,
} from '../../../src/services/api/types';
import { createId } from './ids';
import { getRelativeTimestamp } from './timestamps';

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: 'halden-capital',
    name: 'Halden Capital',
    logoUrl: null,
    coverImageUrl: null,
    description: null,
    ...overrides,
  };
}

export function buildHiddenCompany(overrides: Partial<HiddenCompany> = {}): HiddenCompany {
  return {
    companyId: 'halden-capital',
    companyName: 'Halden Capital',
    companyLogoUrl: null,
    createdAt: getRelativeTimestamp(-1),
    ...overrides,
  };
}

export function buildJobSummary(overrides: Partial<JobSummary> = {}): JobSummary {
  return {
    id: createId('job'),
    title: 'Graduate Analyst',
    company: 'Halden Capital',
    companyId: 'halden-capital',
    companyLogoUrl: null,
    companyCoverImageUrl: null,
    kind: 'job',
    location: 'London',
    country: 'GB',
    topics: ['finance'],
    applyUrl: 'https://careers.example.com/apply',
    postedAt: getRelativeTimestamp(-2),
    deadline: null,
    closesAt: null,
    status: 'open',
    salary: null,
    workMode: null,
    visaSponsorship: null,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return { description: 'Join a two-year programme with three rotations.', ...buildJobSummary(overrides) };
}

export function buildJobItem(overrides: Partial<JobSummary> = {}): JobItem {
  const item = buildJobSummary(overrides);
  return { itemType: 'job', itemId: item.id, item };
}

export function buildJobAlert(overrides: Partial<JobAlert> = {}): JobAlert {
  return {
    id: createId('alert'),
    search: { q: 'analyst' },
    newJobCount: 0,
    createdAt: getRelativeTimestamp(-1),
    ...overrides,
  };
}
