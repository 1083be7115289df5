import type { JobSearch, Topic } from '../../services/api/types';
import { formatFilterValue, getActiveFilterNames } from '../job-search/jobFilters';

interface JobSearchDescription {
  /** The query in quotation marks or, without one, text such as "Finance internships". */
  title: string;
  /** The filters that `title` does not mention. */
  filterLabels: string[];
}

export function describeJobSearch(search: JobSearch, topics: Topic[]): JobSearchDescription {
  function getFilterLabels(filters: JobSearch): string[] {
    return getActiveFilterNames(filters).map((name) => formatFilterValue(name, filters, topics));
  }

  if (search.q) return { title: `“${search.q}”`, filterLabels: getFilterLabels(search) };

  const { kind, topic, ...otherFilters } = search;
  const topicName = topic ? formatFilterValue('topic', search, topics) : 'All';
  const kindName = kind ? `${kind}s` : 'roles';
  return { title: `${topicName} ${kindName}`, filterLabels: getFilterLabels(otherFilters) };
}
