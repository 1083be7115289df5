import type { ReactElement } from 'react';

import { useCompanyHiding, useIsCompanyHidden } from '../../hooks/useCompanyHiding';
import type { JobSummary } from '../../services/api/types';
import { Banner } from '../ui';

/** Renders nothing unless the user has hidden the company of `job`. */
export function HiddenCompanyBanner({ job }: { job: JobSummary }): ReactElement | null {
  const isHidden = useIsCompanyHidden(job.companyId);
  const { isSubmitting, setIsHidden } = useCompanyHiding(job.companyId, job.company);

  if (!isHidden) return null;
  return (
    <Banner
      icon="eye-off"
      message="You’ve hidden this company."
      action={{ label: 'Unhide', isSubmitting, onPress: () => setIsHidden(false) }}
    />
  );
}
