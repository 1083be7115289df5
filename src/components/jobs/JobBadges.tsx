import type { ReactElement } from 'react';

import type { JobSummary } from '../../services/api/types';
import { formatPay, VISA_SPONSORSHIP_LABEL, WORK_MODE_LABELS } from '../../utils/jobFormatting';
import { Badge, BadgeRow } from '../ui';

/** Pay, work mode and visa sponsorship. Facts that the job does not state are omitted. */
export function JobBadges({ job }: { job: JobSummary }): ReactElement | null {
  const { workMode, visaSponsorship } = job;
  const pay = formatPay(job.salary);

  if (!pay && !workMode && !visaSponsorship) return null;
  return (
    <BadgeRow>
      {pay && <Badge label={pay} tone="success" />}
      {workMode && <Badge label={WORK_MODE_LABELS[workMode]} />}
      {visaSponsorship && <Badge label={VISA_SPONSORSHIP_LABEL} />}
    </BadgeRow>
  );
}
