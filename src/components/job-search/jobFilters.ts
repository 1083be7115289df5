import type { JobFilters } from '../../hooks/useJobSearch';
import type { Topic } from '../../services/api/types';
import { JOB_KIND_LABELS, VISA_SPONSORSHIP_LABEL, WORK_MODE_LABELS } from '../../utils/jobFormatting';
import { getTopicIcon, type RadioOption } from '../ui';

export type FilterName = keyof JobFilters;

/** The filters whose value is one of a list of options. */
export type ChoiceFilterName = Exclude<FilterName, 'location' | 'visaSponsorship'>;

export const FILTER_TITLES: Record<FilterName, string> = {
  location: 'Location',
  kind: 'Type',
  topic: 'Topic',
  postedWithin: 'Posted',
  workMode: 'Work mode',
  visaSponsorship: VISA_SPONSORSHIP_LABEL,
};

export const FILTER_NAMES = Object.keys(FILTER_TITLES) as FilterName[];

const FIXED_OPTIONS: {
  [Name in Exclude<ChoiceFilterName, 'topic'>]: RadioOption<NonNullable<JobFilters[Name]>>[];
} = {
  kind: [
    { value: 'job', label: JOB_KIND_LABELS.job, icon: 'briefcase-outline' },
    { value: 'internship', label: JOB_KIND_LABELS.internship, icon: 'school-outline' },
  ],
  postedWithin: [
    { value: '7', label: 'Last 7 days', icon: 'today-outline' },
    { value: '30', label: 'Last 30 days', icon: 'calendar-outline' },
  ],
  workMode: [
    { value: 'on_site', label: WORK_MODE_LABELS.on_site, icon: 'business-outline' },
    { value: 'hybrid', label: WORK_MODE_LABELS.hybrid, icon: 'swap-horizontal-outline' },
    { value: 'remote', label: WORK_MODE_LABELS.remote, icon: 'laptop-outline' },
  ],
};

export function getFilterOptions(name: ChoiceFilterName, topics: Topic[]): RadioOption<string>[] {
  if (name !== 'topic') return FIXED_OPTIONS[name];
  return topics.map((topic) => ({ value: topic.id, label: topic.name, icon: getTopicIcon(topic.id) }));
}

export function getActiveFilterNames(filters: JobFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => Boolean(filters[name]));
}

/** Returns "London" for "London, England, United Kingdom". */
export function getLocationName(location: string): string {
  return location.split(',')[0] || location;
}

/** Returns the label of an active filter's value, such as "London" or "Last 7 days". */
export function formatFilterValue(name: FilterName, filters: JobFilters, topics: Topic[]): string {
  if (name === 'visaSponsorship') return VISA_SPONSORSHIP_LABEL;
  if (name === 'location') return getLocationName(filters.location ?? '');

  const option = getFilterOptions(name, topics).find(({ value }) => value === filters[name]);
  return option?.label ?? FILTER_TITLES[name];
}
