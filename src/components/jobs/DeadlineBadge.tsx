import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import type { JobSummary } from '../../services/api/types';
import { formatClosingTime, isJobClosed, isJobClosingSoon } from '../../utils/jobDeadline';
import { Badge } from '../ui';

/** "Closes in 3 days" during a job's last week, then "Closed". Before that week it renders nothing. */
export function DeadlineBadge({ job }: { job: JobSummary }): ReactElement | null {
  const now = useNow(job.closesAt);

  if (isJobClosed(job, now)) return <Badge label="Closed" icon="lock-closed" />;
  if (!isJobClosingSoon(job, now)) return null;
  return <Badge label={formatClosingTime(job, now)} icon="time-outline" tone="warning" />;
}
